import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import {hasUnworkableDates, type HourPlan} from '../../../lib/Domain/hourPlans';
import {Notice} from '../../Common/Notice';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useToday} from '../../Hooks/useStoreState';
import {ShortfallNotice} from '../../Features/HourSummary';

interface ScheduleNoticeProps {
  work: Work;
  hourPlan: HourPlan | null;
}

/** Shows the most serious problem with the schedule, if there is one. */
export const ScheduleNotice: FC<ScheduleNoticeProps> = ({work, hourPlan}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const actions = [
    {
      label: t('reschedule.action'),
      onPress: () => navigation.navigate('Reschedule', {workId: work.id}),
    },
  ];

  if (work.submissionDate < today) {
    return (
      <Notice
        tone="danger"
        message={t('schedule.pastDeadline')}
        actions={actions}
      />
    );
  }
  if (hourPlan && hourPlan.shortfallMinutes > 0) {
    return (
      <ShortfallNotice
        work={work}
        shortfallMinutes={hourPlan.shortfallMinutes}
        actions={actions}
      />
    );
  }
  if (hourPlan && hasUnworkableDates(hourPlan, today)) {
    return (
      <Notice
        tone="warning"
        message={t('schedule.unworkableDates')}
        actions={actions}
      />
    );
  }
  return null;
};
