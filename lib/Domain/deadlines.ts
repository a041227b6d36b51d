import {compareDates, type CalendarDate} from './dates';
import type {Deadline, Work} from './entities';
import {removeById} from './lists';

// A deadline without a time lasts until the end of its day.
const getSortKey = ({date, time}: Deadline): string =>
  `${date} ${time ?? '24:00'}`;

export const findTargetDeadline = (
  deadlines: Deadline[],
): Deadline | undefined => deadlines.find(deadline => deadline.isTarget);

/** Sorts `deadlines` and takes `submissionDate` from the target. */
export const setDeadlines = (work: Work, deadlines: Deadline[]): Work => ({
  ...work,
  submissionDate: findTargetDeadline(deadlines)?.date ?? work.submissionDate,
  deadlines: [...deadlines].sort((first, second) =>
    compareDates(getSortKey(first), getSortKey(second)),
  ),
});

export const markTargetDeadline = (
  deadlines: Deadline[],
  targetId: string,
): Deadline[] =>
  deadlines.map(deadline => ({
    ...deadline,
    isTarget: deadline.id === targetId,
  }));

/** A deadline on `date` becomes the target; without one, the target moves. */
export const moveSubmissionDate = (work: Work, date: CalendarDate): Work => {
  if (date === work.submissionDate) {
    return work;
  }
  const deadlineOnDate = work.deadlines.find(
    deadline => deadline.date === date,
  );
  const deadlines = deadlineOnDate
    ? markTargetDeadline(work.deadlines, deadlineOnDate.id)
    : work.deadlines.map(deadline =>
        deadline.isTarget ? {...deadline, date} : deadline,
      );
  return setDeadlines({...work, submissionDate: date}, deadlines);
};

/** A new deadline starts on the submission date, and the first one is the target. */
export const addDeadline = (
  deadlines: Deadline[],
  {id, name}: Pick<Deadline, 'id' | 'name'>,
  {submissionDate}: Work,
): Deadline[] => [
  ...deadlines,
  {
    id,
    name,
    date: submissionDate,
    time: null,
    isTarget: deadlines.length === 0,
  },
];

/** When the target is removed, the deadline after it, or else the last one, takes over. */
export const removeDeadline = (
  deadlines: Deadline[],
  deadlineId: string,
): Deadline[] => {
  const index = deadlines.findIndex(deadline => deadline.id === deadlineId);
  const otherDeadlines = removeById(deadlines, deadlineId);
  const successor = otherDeadlines.at(index) ?? otherDeadlines.at(-1);
  return deadlines[index].isTarget && successor
    ? markTargetDeadline(otherDeadlines, successor.id)
    : otherDeadlines;
};
