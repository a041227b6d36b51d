import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import {createHourPlan, usesWorkingHours} from '../../../lib/Domain/hourPlans';
import {canReschedule} from '../../../lib/Domain/workSchedule';
import type {ScreenProps} from '../../App/routes';
import {Button} from '../../Common/Button';
import {BackHeader} from '../../Common/Header';
import {IconButton} from '../../Common/IconButton';
import {Screen} from '../../Common/Screen';
import {SectionHeader} from '../../Common/SectionHeader';
import {TextButton} from '../../Common/TextButton';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {usePlanningContext} from '../../Hooks/useStoreState';
import {useWorkActions} from '../../Hooks/useWorkActions';
import {CompletionNotice} from '../../Features/CompletionNotice';
import {NotesSection} from '../../Features/NotesSection';
import {WorkGuard} from '../../Features/WorkGuard';
import {ReminderOffer} from './ReminderOffer';
import {ScheduleNotice} from './ScheduleNotice';
import {Timeline} from './Timeline';
import {useWorkMenu} from './useWorkMenu';
import {WorkFigures} from './WorkFigures';
import {WorkHeading} from './WorkHeading';

interface WorkDetailProps {
  work: Work;
  isNew: boolean;
}

const WorkDetail: FC<WorkDetailProps> = ({work, isNew}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const context = usePlanningContext();
  const {completeAction, restoreAction} = useWorkActions(work);
  const openMenu = useWorkMenu(work);
  const isInProgress = canReschedule(work);
  const hourPlan =
    usesWorkingHours(work) && isInProgress
      ? createHourPlan(work, context)
      : null;
  const params = {workId: work.id};
  const openShareScreen = (): void => navigation.navigate('Share', params);

  return (
    <Screen
      header={
        <BackHeader onBack={navigation.goBack}>
          <IconButton
            icon="share"
            label={t('share.title')}
            onPress={openShareScreen}
          />
          <IconButton
            icon="menu"
            label={t('common.moreActions')}
            onPress={openMenu}
          />
        </BackHeader>
      }>
      <WorkHeading
        work={work}
        shortfallMinutes={hourPlan?.shortfallMinutes ?? 0}
      />
      <WorkFigures work={work} hourPlan={hourPlan} />
      {isInProgress && <ScheduleNotice work={work} hourPlan={hourPlan} />}
      <CompletionNotice work={work} />
      {work.status === 'completed' && (
        <Button
          icon="share"
          label={t('workDetail.shareFinished')}
          onPress={openShareScreen}
        />
      )}
      {isNew && <ReminderOffer />}
      <SectionHeader title={t('steps.title')}>
        {isInProgress && (
          <TextButton
            label={t('reschedule.action')}
            onPress={() => navigation.navigate('Reschedule', params)}
          />
        )}
        <TextButton
          label={t('common.edit')}
          accessibilityLabel={t('steps.edit')}
          onPress={() => navigation.navigate('EditSteps', params)}
        />
      </SectionHeader>
      <Timeline work={work} hourPlan={hourPlan} />
      <NotesSection work={work} stepId={null} />
      {isInProgress && <Button {...completeAction} variant="secondary" />}
      {work.status !== 'active' && (
        <Button {...restoreAction} variant="secondary" />
      )}
    </Screen>
  );
};

export const WorkDetailScreen: FC<ScreenProps<'WorkDetail'>> = ({
  route: {params},
}) => (
  <WorkGuard workId={params.workId}>
    {work => <WorkDetail work={work} isNew={params.isNew ?? false} />}
  </WorkGuard>
);
