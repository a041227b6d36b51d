import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../App/routes';
import {BackHeader} from '../../Common/Header';
import {Screen} from '../../Common/Screen';
import {TopicList} from '../../Common/TopicList';

const TOPICS = [
  {key: 'collection', icon: 'lock'},
  {key: 'sharing', icon: 'share'},
  {key: 'reminders', icon: 'bell'},
  {key: 'backup', icon: 'archive'},
  {key: 'deletion', icon: 'delete'},
] as const;

export const PrivacyScreen: FC<ScreenProps<'Privacy'>> = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <BackHeader title={t('privacy.title')} onBack={navigation.goBack} />
      }>
      <TopicList
        topics={TOPICS.map(({key, icon}) => ({
          icon,
          title: t(`privacy.${key}.title`),
          text: t(`privacy.${key}.text`),
        }))}
      />
    </Screen>
  );
};
