import {addDays, getLaterDate, toCalendarDate} from './dates';
import {getTrackedPageCount, hasPageEstimate} from './effort';
import type {FinishedPage, Step, Work} from './entities';
import {BOUNDS} from './limits';
import {clampNumber} from './numbers';
import {isStepDone} from './progress';

export const PROGRESS_INCREMENT = 5;

/** `increase` and `decrease` move by `PROGRESS_INCREMENT` points or by one page. */
export type ProgressChange =
  | {type: 'increase' | 'decrease' | 'finish'}
  | {type: 'set'; progress: number}
  | {type: 'togglePage'; pageNumber: number}
  | {type: 'restore'; snapshot: Step};

type Progress = Pick<Step, 'progress' | 'finishedPages'>;

export const listPageNumbers = (pageCount: number): number[] =>
  Array.from({length: pageCount}, (_, index) => index + 1);

const convertPages = (pages: FinishedPage[], pageCount: number): Progress => {
  const finishedPages = pages
    .filter(page => page.pageNumber <= pageCount)
    .sort((first, second) => first.pageNumber - second.pageNumber);
  const finishedCount = finishedPages.length;
  const progress = clampNumber(Math.round((finishedCount * 100) / pageCount), {
    min: finishedCount > 0 ? 1 : 0,
    max: finishedCount < pageCount ? 99 : 100,
  });
  return {progress, finishedPages};
};

// The pages are dated yesterday so that they do not count toward today's target.
const convertPercentage = (
  progress: number,
  pageCount: number,
  now: Date,
): Progress => {
  const maxCount = progress === 100 ? pageCount : pageCount - 1;
  const finishedCount = Math.min(
    maxCount,
    Math.round((progress * pageCount) / 100),
  );
  const date = addDays(toCalendarDate(now), -1);
  return {
    progress,
    finishedPages: listPageNumbers(finishedCount).map(pageNumber => ({
      pageNumber,
      date,
    })),
  };
};

// A mode switch can leave a percentage that differs from the share of finished
// pages, so the snapshot's percentage is kept while it still fits its pages.
const restorePages = (
  snapshot: Step,
  pageCount: number,
  now: Date,
): Progress => {
  const {progress, finishedPages} = snapshot;
  const fromPercentage = convertPercentage(progress, pageCount, now);
  if (finishedPages.length === 0) {
    return fromPercentage;
  }
  const fromPages = convertPages(finishedPages, pageCount);
  return fromPages.finishedPages.length === fromPercentage.finishedPages.length
    ? {...fromPages, progress}
    : fromPages;
};

const changePages = (
  {finishedPages}: Step,
  change: ProgressChange,
  pageCount: number,
  now: Date,
): Progress => {
  const date = toCalendarDate(now);
  const finishedNumbers = new Set(finishedPages.map(page => page.pageNumber));
  const openNumbers = listPageNumbers(pageCount).filter(
    pageNumber => !finishedNumbers.has(pageNumber),
  );
  const addPages = (pageNumbers: number[]): Progress =>
    convertPages(
      [
        ...finishedPages,
        ...pageNumbers.map(pageNumber => ({pageNumber, date})),
      ],
      pageCount,
    );
  const removePage = (pageNumber: number | undefined): Progress =>
    convertPages(
      finishedPages.filter(page => page.pageNumber !== pageNumber),
      pageCount,
    );

  switch (change.type) {
    case 'increase':
      return addPages(openNumbers.slice(0, 1));
    case 'decrease': {
      const lastDate = finishedPages
        .map(page => page.date)
        .reduce(getLaterDate, '');
      const lastPage = finishedPages
        .filter(page => page.date === lastDate)
        .at(-1);
      return removePage(lastPage?.pageNumber);
    }
    case 'finish':
      return addPages(openNumbers);
    case 'set':
      return convertPercentage(change.progress, pageCount, now);
    case 'togglePage':
      return finishedNumbers.has(change.pageNumber)
        ? removePage(change.pageNumber)
        : addPages([change.pageNumber]);
    case 'restore':
      return restorePages(change.snapshot, pageCount, now);
  }
};

const changePercentage = (step: Step, change: ProgressChange): number => {
  switch (change.type) {
    case 'increase':
      return step.progress + PROGRESS_INCREMENT;
    case 'decrease':
      return step.progress - PROGRESS_INCREMENT;
    case 'finish':
      return 100;
    case 'set':
      return change.progress;
    case 'restore':
      return change.snapshot.progress;
    case 'togglePage':
      throw new Error(`Step ${step.id} is not tracked by pages`);
  }
};

const recordProgress = (step: Step, next: Progress, now: Date): Step => {
  const date = toCalendarDate(now);
  return {
    ...step,
    ...next,
    doneAt: next.progress === 100 ? (step.doneAt ?? now.toISOString()) : null,
    morningProgress:
      step.morningProgress?.date === date
        ? step.morningProgress
        : {date, progress: step.progress},
  };
};

export const applyProgressChange = (
  work: Work,
  step: Step,
  change: ProgressChange,
  now: Date,
): Step => {
  const pageCount = getTrackedPageCount(work, step);
  if (pageCount !== null) {
    return recordProgress(step, changePages(step, change, pageCount, now), now);
  }
  const progress = clampNumber(changePercentage(step, change), BOUNDS.progress);
  // A new percentage invalidates the pages kept from hour mode; undo returns them.
  const finishedPages =
    change.type === 'restore' && hasPageEstimate(step)
      ? change.snapshot.finishedPages
      : [];
  return recordProgress(step, {progress, finishedPages}, now);
};

export const finishAllSteps = (work: Work, now: Date): Step[] =>
  work.steps.map(step =>
    isStepDone(step)
      ? step
      : applyProgressChange(work, step, {type: 'finish'}, now),
  );

/**
 * Makes the finished pages of `step` agree with an edited `work`. A percentage
 * that becomes pages keeps its value, and day mode keeps the finished pages,
 * so switching modes back and forth loses nothing.
 */
export const reconcilePages = (
  work: Work,
  step: Step,
  previousPageCount: number | null,
  now: Date,
): Step => {
  const hasPages = step.finishedPages.length > 0;
  const pageCount = getTrackedPageCount(work, step);
  if (pageCount === null) {
    return hasPages && !hasPageEstimate(step)
      ? {...step, finishedPages: []}
      : step;
  }
  if (!hasPages) {
    return {...step, ...convertPercentage(step.progress, pageCount, now)};
  }
  return pageCount === previousPageCount
    ? step
    : recordProgress(step, convertPages(step.finishedPages, pageCount), now);
};

/** Returns the highest finished page number of any step, or 0. */
export const getHighestFinishedPage = (work: Work): number =>
  Math.max(
    ...work.steps.map(step => step.finishedPages.at(-1)?.pageNumber ?? 0),
  );
