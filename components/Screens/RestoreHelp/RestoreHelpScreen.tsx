import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {ScreenProps} from '../../App/routes';
import {BackHeader} from '../../Common/Header';
import {Notice} from '../../Common/Notice';
import {Screen} from '../../Common/Screen';
import {TopicList} from '../../Common/TopicList';

export const RestoreHelpScreen: FC<ScreenProps<'RestoreHelp'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <BackHeader title={t('restore.title')} onBack={navigation.goBack} />
      }>
      <TopicList
        topics={[
          {
            icon: 'pages',
            title: t('restoreHelp.findTitle'),
            text: t('restoreHelp.findText'),
          },
          {
            icon: 'importFile',
            title: t('restoreHelp.openTitle'),
            text: t(
              Platform.OS === 'ios'
                ? 'restoreHelp.openTextIos'
                : 'restoreHelp.openTextAndroid',
            ),
          },
          {
            icon: 'done',
            title: t('restoreHelp.confirmTitle'),
            text: t('restoreHelp.confirmText'),
          },
        ]}
      />
      <Notice tone="primary" message={t('restoreHelp.tip')} />
    </Screen>
  );
};
