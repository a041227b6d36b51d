import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {findTargetDeadline} from '../../../lib/Domain/deadlines';
import type {Work} from '../../../lib/Domain/entities';
import type {Shortfall} from '../../../lib/Domain/workSchedule';
import {Caption} from '../../Common/AppText';
import {Notice} from '../../Common/Notice';
import {useFormatters} from '../../Hooks/useFormatters';
import {useSettings, useToday} from '../../Hooks/useStoreState';
import {MascotCard} from '../../Features/MascotCard';

interface RescheduleIntroProps {
  work: Work;
  shortfall: Shortfall;
}

export const RescheduleIntro: FC<RescheduleIntroProps> = ({
  work,
  shortfall,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatShortfall} = useFormatters();
  const {mascotEnabled} = useSettings();
  const isPastDeadline = work.submissionDate < useToday();
  const doesFit = shortfall.amount === 0;
  const fit = doesFit ? 'fits' : 'short';
  const situation = isPastDeadline ? 'pastDeadline' : fit;
  const values = {
    shortfall: formatShortfall(shortfall),
    deadline:
      findTargetDeadline(work.deadlines)?.name ??
      formatDate(work.submissionDate),
  };
  return (
    <>
      <Caption centered numberOfLines={2}>
        {work.title}
      </Caption>
      {mascotEnabled ? (
        <MascotCard
          trigger={doesFit ? 'onTrack' : 'behind'}
          message={t(`reschedule.mascot.${situation}`, values)}
        />
      ) : (
        <Notice
          tone={doesFit ? 'success' : 'warning'}
          message={t(`reschedule.plain.${situation}`, values)}
        />
      )}
    </>
  );
};
