import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {TodayOverview} from '../../../lib/State/selectors';
import {spacing} from '../../../styles/tokens';
import {SectionHeader} from '../../Common/SectionHeader';
import {TextButton} from '../../Common/TextButton';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {ActiveWorkCard} from './ActiveWorkCard';

interface ActiveWorkStripProps {
  overview: TodayOverview;
}

export const ActiveWorkStrip: FC<ActiveWorkStripProps> = ({overview}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const shortfalls = new Map(
    overview.behindWorks.map(({work, shortfallMinutes}) => [
      work,
      shortfallMinutes,
    ]),
  );
  return (
    <>
      <SectionHeader title={t('today.activeWorks')}>
        <TextButton
          label={t('today.seeAll')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Works'})}
        />
      </SectionHeader>
      <FlatList
        horizontal
        data={overview.activeWorks}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({item: work}) => (
          <ActiveWorkCard
            work={work}
            isBehind={shortfalls.has(work)}
            shortfallMinutes={shortfalls.get(work) ?? 0}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -spacing.xl},
  content: {gap: 10, paddingHorizontal: spacing.xl},
});
