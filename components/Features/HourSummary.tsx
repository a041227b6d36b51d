import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {sumRemainingMinutes} from '../../lib/Domain/effort';
import type {Work} from '../../lib/Domain/entities';
import {
  createHourPlan,
  getLatestStartDate,
  listCompetingWorks,
} from '../../lib/Domain/hourPlans';
import {isWorkActive} from '../../lib/Domain/progress';
import {Caption} from '../Common/AppText';
import {Notice} from '../Common/Notice';
import type {Action} from '../Common/TextButton';
import {useFormatters} from '../Hooks/useFormatters';
import {usePlanningContext, useStoreState} from '../Hooks/useStoreState';

interface DayModeCaptionProps {
  /** A work that the caller already counts in hours. */
  workId?: string;
}

/** Qualifies an hour total while some active work is planned by days. */
export const DayModeCaption: FC<DayModeCaptionProps> = ({workId}) => {
  const {t} = useTranslation();
  const hasDayModeWork = useStoreState(({works}) =>
    works.some(
      work =>
        isWorkActive(work) &&
        work.planningMode === 'days' &&
        work.id !== workId,
    ),
  );
  return hasDayModeWork && <Caption>{t('hours.dayModeNote')}</Caption>;
};

interface ShortfallNoticeProps {
  work: Work;
  shortfallMinutes: number;
  actions?: Action[];
}

export const ShortfallNotice: FC<ShortfallNoticeProps> = ({
  work,
  shortfallMinutes,
  actions,
}) => {
  const {t} = useTranslation();
  const {formatEffort, formatShortfall, formatTitles} = useFormatters();
  const competingWorks = listCompetingWorks(work, usePlanningContext());
  const needed = formatEffort(sumRemainingMinutes(work));
  const titles = formatTitles(competingWorks);
  return (
    <Notice
      tone="danger"
      title={formatShortfall({unit: 'minutes', amount: shortfallMinutes})}
      message={
        competingWorks.length > 0
          ? t('hours.shortfallWithWorks', {
              needed,
              titles,
              count: competingWorks.length,
            })
          : t('hours.shortfall', {needed})
      }
      actions={actions}
    />
  );
};

interface HourSummaryProps {
  /** An unsaved hour-mode work. */
  work: Work;
  shortfallActions?: Action[];
}

/** Says when to start and how many hours are needed, or how many are missing. */
export const HourSummary: FC<HourSummaryProps> = ({work, shortfallActions}) => {
  const {t} = useTranslation();
  const {formatDate, formatEffort} = useFormatters();
  const plan = createHourPlan(work, usePlanningContext());
  const {shortfallMinutes} = plan;
  const firstDate = getLatestStartDate(plan);
  return (
    <>
      {shortfallMinutes > 0 && (
        <ShortfallNotice
          work={work}
          shortfallMinutes={shortfallMinutes}
          actions={shortfallActions}
        />
      )}
      {shortfallMinutes === 0 && firstDate && (
        <Notice
          tone="success"
          title={t('hours.startBy', {date: formatDate(firstDate, 'weekday')})}
          message={t('hours.fits', {
            needed: formatEffort(sumRemainingMinutes(work)),
          })}
        />
      )}
      <DayModeCaption workId={work.id} />
    </>
  );
};
