import {countDaysBetween, type CalendarDate} from './dates';
import {
  markTargetDeadline,
  moveSubmissionDate,
  setDeadlines,
} from './deadlines';
import type {Deadline, ExtraTime, PlanningContext, Work} from './entities';
import {createHourPlans} from './hourPlans';
import {BOUNDS} from './limits';
import {findById, upsertById} from './lists';
import {getRemainingWindow} from './schedule';
import {addExtraTime} from './workingHours';
import {
  calculateShortfall,
  rescheduleWork,
  type Shortfall,
} from './workSchedule';

const EXTRA_MINUTES_INCREMENT = 5;

export type RescheduleOption =
  | {type: 'keepDeadline'}
  | {type: 'useBuffer'; dayCount: number}
  | {type: 'addTime'; extraTime: Omit<ExtraTime, 'id'>}
  | {type: 'moveToDeadline'; deadline: Deadline}
  | {
      type: 'pickDate';
      submissionDate: CalendarDate;
      eventDate: CalendarDate | null;
    };

export interface RescheduleResult {
  work: Work;
  shortfall: Shortfall;
  /** The works and working hours once the result is saved. */
  context: PlanningContext;
}

const applyOptionDates = (work: Work, option: RescheduleOption): Work => {
  switch (option.type) {
    case 'keepDeadline':
    case 'addTime':
      return work;
    case 'useBuffer':
      return {...work, bufferDays: 0};
    case 'moveToDeadline':
      return setDeadlines(
        work,
        markTargetDeadline(work.deadlines, option.deadline.id),
      );
    case 'pickDate':
      return {
        ...moveSubmissionDate(work, option.submissionDate),
        eventDate: option.eventDate,
      };
  }
};

const applyOptionHours = (
  {works, workingHours, today}: PlanningContext,
  option: RescheduleOption,
  extraTimeId: string = 'preview',
): PlanningContext => ({
  works,
  today,
  workingHours:
    option.type === 'addTime'
      ? addExtraTime(workingHours, {...option.extraTime, id: extraTimeId})
      : workingHours,
});

/** `extraTimeId` identifies the extra time that an `addTime` option creates. */
export const applyRescheduleOption = (
  work: Work,
  option: RescheduleOption,
  currentContext: PlanningContext,
  extraTimeId?: string,
): RescheduleResult => {
  const context = applyOptionHours(currentContext, option, extraTimeId);
  const rescheduledWork = rescheduleWork(
    applyOptionDates(work, option),
    context,
  );
  return {
    work: rescheduledWork,
    shortfall: calculateShortfall(rescheduledWork, context),
    context: {...context, works: upsertById(context.works, rescheduledWork)},
  };
};

/** Finds the smallest daily increase that fits, by binary search. */
const findAddTimeOption = (
  work: Work,
  context: PlanningContext,
): RescheduleOption | null => {
  const createOption = (incrementCount: number): RescheduleOption => ({
    type: 'addTime',
    extraTime: {
      ...getRemainingWindow(work, context.today),
      minutes: incrementCount * EXTRA_MINUTES_INCREMENT,
    },
  });
  let smallestOption: RescheduleOption | null = null;
  let lowCount = 1;
  let highCount = BOUNDS.dailyMinutes.max / EXTRA_MINUTES_INCREMENT;
  while (lowCount <= highCount) {
    const middleCount = Math.floor((lowCount + highCount) / 2);
    const option = createOption(middleCount);
    const shortfall = calculateShortfall(
      work,
      applyOptionHours(context, option),
    );
    if (shortfall.amount === 0) {
      smallestOption = option;
      highCount = middleCount - 1;
    } else {
      lowCount = middleCount + 1;
    }
  }
  return smallestOption;
};

/** Lists the options that need no input; `pickDate` is always possible too. */
export const listRescheduleOptions = (
  work: Work,
  context: PlanningContext,
): RescheduleOption[] => {
  const {today} = context;
  const deadlineOptions = work.deadlines
    .filter(({date}) => date > work.submissionDate && date >= today)
    .map((deadline): RescheduleOption => ({type: 'moveToDeadline', deadline}));
  if (work.submissionDate < today) {
    return deadlineOptions;
  }

  const options: RescheduleOption[] = [{type: 'keepDeadline'}];
  if (calculateShortfall(work, context).amount === 0) {
    return options;
  }
  const {endDate} = getRemainingWindow(work, today);
  const dayCount = countDaysBetween(endDate, work.submissionDate);
  if (dayCount > 0) {
    options.push({type: 'useBuffer', dayCount});
  }
  const addTimeOption =
    work.planningMode === 'hours' ? findAddTimeOption(work, context) : null;
  if (addTimeOption) {
    options.push(addTimeOption);
  }
  return [...options, ...deadlineOptions];
};

/** Returns the other works whose shortfall grows when `result` is saved. */
export const listDisplacedWorks = (
  result: RescheduleResult,
  context: PlanningContext,
): Work[] => {
  const currentPlans = createHourPlans(context);
  return createHourPlans(result.context)
    .filter(
      (plan, index) =>
        plan.shortfallMinutes > currentPlans[index].shortfallMinutes,
    )
    .map(plan => plan.work)
    .filter(work => work.id !== result.work.id);
};

/** Takes the dates of `previousWork` and keeps the progress logged since. */
export const revertSchedule = (work: Work, previousWork: Work): Work => ({
  ...work,
  startDate: previousWork.startDate,
  submissionDate: previousWork.submissionDate,
  eventDate: previousWork.eventDate,
  bufferDays: previousWork.bufferDays,
  scheduleFit: previousWork.scheduleFit,
  deadlines: previousWork.deadlines,
  steps: work.steps.map(step => {
    const {startDate, endDate} = findById(previousWork.steps, step.id) ?? step;
    return {...step, startDate, endDate};
  }),
});
