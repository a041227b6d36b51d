import type {TFunction} from 'i18next';
import {countDaysBetween, type CalendarDate} from '../../lib/Domain/dates';
import type {Step, Work} from '../../lib/Domain/entities';
import {areAllStepsDone, getStepState} from '../../lib/Domain/progress';
import type {WorkHealth} from '../../lib/Domain/workHealth';
import type {Tone} from '../../styles/theme';
import type {BadgeProps} from '../Common/Badge';

const HEALTH_TONES: Record<WorkHealth, Tone> = {
  completed: 'success',
  archived: 'neutral',
  allStepsDone: 'success',
  pastDeadline: 'danger',
  behind: 'danger',
  onTrack: 'success',
};

export const getHealthBadge = (
  health: WorkHealth,
  t: TFunction,
): BadgeProps => ({
  label: t(`badges.${health}`),
  tone: HEALTH_TONES[health],
});

const getDaysLeftBadge = (count: number, t: TFunction): BadgeProps =>
  count === 0
    ? {label: t('badges.dueToday'), tone: 'warning'}
    : {label: t('badges.daysLeft', {count}), tone: 'neutral'};

export const getStepBadge = (
  step: Step,
  today: CalendarDate,
  t: TFunction,
): BadgeProps => {
  const daysLeft = countDaysBetween(today, step.endDate);
  switch (getStepState(step, today)) {
    case 'done':
      return {label: t('badges.done'), tone: 'success'};
    case 'overdue':
      return {
        label: t('badges.daysOverdue', {count: -daysLeft}),
        tone: 'danger',
      };
    case 'today':
      return getDaysLeftBadge(daysLeft, t);
    case 'upcoming': {
      const days = countDaysBetween(today, step.startDate);
      return {
        label:
          days === 1
            ? t('badges.startsTomorrow')
            : t('badges.startsIn', {days}),
        tone: 'primary',
      };
    }
  }
};

export const getWorkBadge = (
  work: Work,
  today: CalendarDate,
  t: TFunction,
): BadgeProps => {
  if (work.status !== 'active') {
    return getHealthBadge(work.status, t);
  }
  if (work.submissionDate < today) {
    return getHealthBadge(
      areAllStepsDone(work) ? 'allStepsDone' : 'pastDeadline',
      t,
    );
  }
  return getDaysLeftBadge(countDaysBetween(today, work.submissionDate), t);
};
