import {useMemo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {
  WORK_STATUSES,
  type Work,
  type WorkStatus,
} from '../../../lib/Domain/entities';
import {sortBySubmissionDate} from '../../../lib/Domain/todayList';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {FLOATING_BUTTON_CLEARANCE} from '../../Common/FloatingButton';
import {SectionHeader} from '../../Common/SectionHeader';
import {TabFrame, TabScreen, TabTitle} from '../../Common/TabScreen';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useStoreState} from '../../Hooks/useStoreState';
import {WorkRow} from './WorkRow';

/** Active works are listed soonest first, the others latest first. */
const groupWorks = (works: Work[]): {key: WorkStatus; data: Work[]}[] =>
  WORK_STATUSES.map(status => {
    const sortedWorks = sortBySubmissionDate(
      works.filter(work => work.status === status),
    );
    return {
      key: status,
      data: status === 'active' ? sortedWorks : sortedWorks.reverse(),
    };
  }).filter(section => section.data.length > 0);

export const WorksScreen: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const works = useStoreState(state => state.works);
  const sections = useMemo(() => groupWorks(works), [works]);
  const openWizard = (): void => navigation.navigate('NewWork');

  if (works.length === 0) {
    return (
      <TabScreen title={t('tabs.Works')}>
        <EmptyState
          icon="fanBook"
          title={t('works.emptyTitle')}
          message={t('works.emptyMessage')}>
          <Button
            icon="add"
            label={t('today.createFirstWork')}
            onPress={openWizard}
          />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <TabFrame floatingAction={{label: t('newWork.title'), onPress: openWizard}}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<TabTitle title={t('tabs.Works')} />}
        renderSectionHeader={({section}) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={t(`works.${section.key}`)} />
          </View>
        )}
        renderItem={({item: work, index, section}) => (
          <WorkRow
            work={work}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
      />
    </TabFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.xl,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  sectionHeader: {paddingVertical: spacing.md},
});
