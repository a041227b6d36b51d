import type {TFunction} from 'i18next';
import {countDaysBetween, type CalendarDate} from '../../../lib/Domain/dates';
import {getTrackedPageCount} from '../../../lib/Domain/effort';
import type {MascotTrigger, Settings, Work} from '../../../lib/Domain/entities';
import {
  areAllStepsDone,
  calculateWorkProgress,
  listOpenSteps,
} from '../../../lib/Domain/progress';
import type {
  CardContent,
  CardCountdown,
  CardThemeId,
} from '../../../lib/Interfaces/CardRenderer';
import {createFormatters} from '../../../locales/formatters';

export interface CardOptions {
  themeId: CardThemeId;
  isTitleVisible: boolean;
}

interface CardContext {
  settings: Settings;
  today: CalendarDate;
  t: TFunction;
}

const describeCountdown = (
  subject: 'submission' | 'event',
  date: CalendarDate,
  {today, t}: CardContext,
): CardCountdown => {
  const count = countDaysBetween(today, date);
  if (count > 0) {
    return {label: t(`card.${subject}In`), value: t('card.daysLeft', {count})};
  }
  return {
    label: t(`workDetail.${subject}`),
    value: count === 0 ? t('dates.today') : t('dates.daysAgo', {count: -count}),
  };
};

// The card is public, so a late work gets the determined pose, not the worried one.
const getCardMascot = (work: Work, today: CalendarDate): MascotTrigger => {
  if (areAllStepsDone(work)) {
    return 'workDone';
  }
  return listOpenSteps(work).some(step => step.endDate <= today)
    ? 'dueToday'
    : 'onTrack';
};

export const buildCardContent = (
  work: Work,
  {themeId, isTitleVisible}: CardOptions,
  context: CardContext,
): CardContent => {
  const {settings, today, t} = context;
  const submissionCountdown = areAllStepsDone(work)
    ? {label: t('card.manuscript'), value: t('card.finished')}
    : describeCountdown('submission', work.submissionDate, context);

  return {
    themeId,
    language: settings.language,
    dateText: createFormatters(t, settings.language, today).formatPattern(
      today,
      'full',
    ),
    heading: isTitleVisible
      ? work.title
      : t(
          areAllStepsDone(work)
            ? 'card.finishedHeading'
            : 'card.progressHeading',
        ),
    progress: calculateWorkProgress(work),
    countdowns: work.eventDate
      ? [
          submissionCountdown,
          describeCountdown('event', work.eventDate, context),
        ]
      : [submissionCountdown],
    steps: work.steps.map(step => {
      const pageCount = getTrackedPageCount(work, step);
      return {
        name: step.name,
        progress: step.progress,
        pagesText:
          pageCount === null
            ? null
            : `${step.finishedPages.length} / ${pageCount}`,
      };
    }),
    mascotTrigger: settings.mascotEnabled ? getCardMascot(work, today) : null,
    appName: t('common.appName'),
  };
};
