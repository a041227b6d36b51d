import {compareDates, type CalendarDate} from './dates';
import type {Work, WorkStep} from './entities';
import {isWorkActive, listOpenSteps} from './progress';

export const listOpenWorkSteps = (works: Work[]): WorkStep[] =>
  works
    .filter(isWorkActive)
    .flatMap(work => listOpenSteps(work).map(step => ({work, step})));

/** Returns the open steps that include `today` or are overdue, by end date. */
export const listTodaySteps = (
  works: Work[],
  today: CalendarDate,
): WorkStep[] =>
  listOpenWorkSteps(works)
    .filter(({step}) => step.startDate <= today)
    .sort((first, second) =>
      compareDates(first.step.endDate, second.step.endDate),
    );

export const findNextStep = (
  works: Work[],
  today: CalendarDate,
): WorkStep | undefined =>
  listOpenWorkSteps(works)
    .filter(({step}) => step.startDate > today)
    .sort((first, second) =>
      compareDates(first.step.startDate, second.step.startDate),
    )
    .at(0);

export const sortBySubmissionDate = (works: Work[]): Work[] =>
  [...works].sort((first, second) =>
    compareDates(first.submissionDate, second.submissionDate),
  );
