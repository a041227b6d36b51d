import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {TabScreen} from '../../Common/TabScreen';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useMascotMessage} from '../../Hooks/useMascot';
import {useSettings, useStoreState, useToday} from '../../Hooks/useStoreState';
import {CompletionNotice} from '../../Features/CompletionNotice';
import {MascotCard} from '../../Features/MascotCard';
import {ActiveWorkStrip} from './ActiveWorkStrip';
import {ReschedulePrompts} from './ReschedulePrompts';
import {NoWorkState} from './NoWorkState';
import {TodayList} from './TodayList';
import {useTodayOverview} from './useTodayOverview';

export const TodayScreen: FC = () => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useAppNavigation();
  const {mascotEnabled} = useSettings();
  const today = useToday();
  const isFirstWork = useStoreState(state => state.works.length === 0);
  const hasActiveWorks = useTodayOverview(
    overview => overview.activeWorks.length > 0,
  );
  const finishedWorks = useTodayOverview(overview => overview.finishedWorks);
  const mascotTrigger = useTodayOverview(overview => overview.mascotTrigger);
  const mascotMessage = useMascotMessage(mascotTrigger);
  const openWizard = (): void => navigation.navigate('NewWork');

  return (
    <TabScreen
      overline={formatDate(today, 'long')}
      title={t('tabs.Today')}
      floatingAction={
        hasActiveWorks
          ? {label: t('newWork.title'), onPress: openWizard}
          : undefined
      }>
      {hasActiveWorks ? (
        <>
          {mascotEnabled && (
            <MascotCard trigger={mascotTrigger} message={mascotMessage} />
          )}
          <ReschedulePrompts />
          {finishedWorks.map(work => (
            <CompletionNotice key={work.id} work={work} />
          ))}
          <TodayList />
          <ActiveWorkStrip />
        </>
      ) : (
        <NoWorkState
          isFirstWork={isFirstWork}
          mascotMessage={mascotMessage}
          onCreate={openWizard}
        />
      )}
    </TabScreen>
  );
};
