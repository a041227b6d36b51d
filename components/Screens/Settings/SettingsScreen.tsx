import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LANGUAGES} from '../../../lib/Domain/entities';
import {version} from '../../../package.json';
import {spacing} from '../../../styles/tokens';
import {AppIcon} from '../../Common/AppIcon';
import {AppText, Caption} from '../../Common/AppText';
import {CardList} from '../../Common/Card';
import {ButtonRow, ListRow, SwitchRow} from '../../Common/ListRow';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {TabScreen} from '../../Common/TabScreen';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useServices} from '../../Hooks/useRuntime';
import {useSettings} from '../../Hooks/useStoreState';
import {WorkingHoursRow} from '../../Features/WorkingHoursRow';
import {DataCard} from './DataCard';
import {ReminderCard} from './ReminderCard';

/** Each language is named in itself, so these are not translated. */
const LANGUAGE_NAMES = {ja: '日本語', en: 'English'};

export const SettingsScreen: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const {updateSettings} = useServices();
  const runAction = useActionRunner();

  return (
    <TabScreen title={t('tabs.Settings')}>
      <ReminderCard />
      <CardList>
        <SwitchRow
          icon="mascot"
          label={t('settings.mascot')}
          isOn={settings.mascotEnabled}
          onChange={mascotEnabled =>
            runAction(() => updateSettings({mascotEnabled}))
          }
        />
        <ListRow icon="language" label={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            }))}
            value={settings.language}
            onChange={language => runAction(() => updateSettings({language}))}
          />
        </ListRow>
        <WorkingHoursRow />
      </CardList>
      <DataCard />
      <CardList>
        <ButtonRow
          icon="lock"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ButtonRow
          icon="license"
          label={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </CardList>
      <View style={styles.about}>
        <AppIcon size={52} />
        <AppText variant="bodyBold">{`${t('common.appName')} ${version}`}</AppText>
        <Caption centered>{t('settings.tagline')}</Caption>
      </View>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  about: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm},
});
