import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../../styles/tokens';
import {SectionHeader} from '../../Common/SectionHeader';
import {TextButton} from '../../Common/TextButton';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {ActiveWorkCard} from './ActiveWorkCard';
import {useTodayOverview} from './useTodayOverview';

export const ActiveWorkStrip: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const works = useTodayOverview(overview => overview.activeWorks);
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
        data={works}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({item: work}) => <ActiveWorkCard work={work} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -spacing.xl},
  content: {gap: 10, paddingHorizontal: spacing.xl},
});
