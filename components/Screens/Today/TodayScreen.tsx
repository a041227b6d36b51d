import {useMemo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTodayOverview} from '../../../lib/State/selectors';
import {TabScreen} from '../../Common/TabScreen';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useMascotMessage} from '../../Hooks/useMascot';
import {usePlanningContext, useSettings} from '../../Hooks/useStoreState';
import {CompletionNotice} from '../../Features/CompletionNotice';
import {MascotCard} from '../../Features/MascotCard';
import {ActiveWorkStrip} from './ActiveWorkStrip';
import {BehindWorkList} from './BehindWorkList';
import {NoWorkState} from './NoWorkState';
import {TodayList} from './TodayList';

export const TodayScreen: FC = () => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useAppNavigation();
  const {mascotEnabled} = useSettings();
  const context = usePlanningContext();
  const overview = useMemo(() => selectTodayOverview(context), [context]);
  const mascotMessage = useMascotMessage(overview.mascotTrigger);
  const hasActiveWorks = overview.activeWorks.length > 0;
  const openWizard = (): void => navigation.navigate('NewWork');

  return (
    <TabScreen
      overline={formatDate(context.today, 'long')}
      title={t('tabs.Today')}
      floatingAction={
        hasActiveWorks
          ? {label: t('newWork.title'), onPress: openWizard}
          : undefined
      }>
      {hasActiveWorks ? (
        <>
          {mascotEnabled && (
            <MascotCard
              trigger={overview.mascotTrigger}
              message={mascotMessage}
            />
          )}
          <BehindWorkList behindWorks={overview.behindWorks} />
          {overview.finishedWorks.map(work => (
            <CompletionNotice key={work.id} work={work} />
          ))}
          <TodayList overview={overview} />
          <ActiveWorkStrip overview={overview} />
        </>
      ) : (
        <NoWorkState
          isFirstWork={context.works.length === 0}
          mascotMessage={mascotMessage}
          onCreate={openWizard}
        />
      )}
    </TabScreen>
  );
};
