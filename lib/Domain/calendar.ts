import {
  addDays,
  compareDates,
  doRangesOverlap,
  isDateInRange,
  listDates,
  type CalendarDate,
  type DateRange,
} from './dates';
import type {ColorId, Deadline, Work, WorkStep} from './entities';
import {groupByKey} from './lists';

const LANE_COUNT = 3;

export interface Milestone {
  /** `deadline` is a printer deadline other than the target. */
  type: 'submission' | 'deadline' | 'event';
  date: CalendarDate;
  work: Work;
  deadline: Deadline | null;
}

export type AgendaEntry =
  Milestone | (WorkStep & {type: 'step'; date: CalendarDate});

export interface CalendarBar {
  colorId: ColorId;
  isStepStart: boolean;
  isStepEnd: boolean;
}

export interface CalendarDay {
  /** One entry per lane; null is an empty lane. */
  bars: (CalendarBar | null)[];
  workCount: number;
  hiddenWorkCount: number;
  milestones: Milestone[];
}

/** Returns the printer deadlines, or the submission date when there are none. */
export const listSubmissionMilestones = (work: Work): Milestone[] =>
  work.deadlines.length === 0
    ? [{type: 'submission', date: work.submissionDate, work, deadline: null}]
    : work.deadlines.map(deadline => ({
        type: deadline.isTarget ? 'submission' : 'deadline',
        date: deadline.date,
        work,
        deadline,
      }));

const listMilestones = (work: Work): Milestone[] =>
  work.eventDate === null
    ? listSubmissionMilestones(work)
    : [
        ...listSubmissionMilestones(work),
        {type: 'event', date: work.eventDate, work, deadline: null},
      ];

// On a day that two steps share, the bar shows the one that starts.
const createBar = (
  {colorId, steps}: Work,
  date: CalendarDate,
  nextDate: CalendarDate,
): CalendarBar => ({
  colorId,
  isStepStart: steps.some(step => step.startDate === date),
  isStepEnd:
    steps.some(step => step.startDate === nextDate) ||
    !steps.some(step => isDateInRange(nextDate, step)),
});

/** A work keeps its lane on consecutive days, so that its bar is continuous. */
export const layOutCalendarDays = (
  works: Work[],
  range: DateRange,
): Map<CalendarDate, CalendarDay> => {
  const milestones = groupByKey(
    works.flatMap(listMilestones),
    ({date}) => date,
  );
  const days = new Map<CalendarDate, CalendarDay>();
  let lanes = new Array<Work | null>(LANE_COUNT).fill(null);

  for (const date of listDates(range)) {
    const dayWorks = works.filter(work =>
      work.steps.some(step => isDateInRange(date, step)),
    );
    const worksWithoutLane = dayWorks.filter(work => !lanes.includes(work));
    lanes = lanes.map(work =>
      work && dayWorks.includes(work)
        ? work
        : (worksWithoutLane.shift() ?? null),
    );
    days.set(date, {
      bars: lanes.map(work => work && createBar(work, date, addDays(date, 1))),
      workCount: dayWorks.length,
      hiddenWorkCount: worksWithoutLane.length,
      milestones: milestones.get(date) ?? [],
    });
  }
  return days;
};

export const listAgendaEntries = (
  works: Work[],
  range: DateRange,
): AgendaEntry[] => {
  const stepEntries = works.flatMap(work =>
    work.steps
      .filter(step => doRangesOverlap(step, range))
      .map((step): AgendaEntry => ({
        type: 'step',
        date: step.startDate,
        work,
        step,
      })),
  );
  const milestones = works
    .flatMap(listMilestones)
    .filter(({date}) => isDateInRange(date, range));
  return [...stepEntries, ...milestones].sort((first, second) =>
    compareDates(first.date, second.date),
  );
};
