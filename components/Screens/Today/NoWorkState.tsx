import {useIsFocused} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../styles/layout';
import {Caption} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {Icon} from '../../Common/Icon';
import {useSettings} from '../../Hooks/useStoreState';

interface NoWorkStateProps {
  isFirstWork: boolean;
  mascotMessage: string;
  onCreate: () => void;
}

export const NoWorkState: FC<NoWorkStateProps> = ({
  isFirstWork,
  mascotMessage,
  onCreate,
}) => {
  const {t} = useTranslation();
  const {mascotEnabled} = useSettings();
  const isFocused = useIsFocused();
  return (
    <EmptyState
      icon="comic"
      mascot={
        mascotEnabled ? {trigger: 'noWork', isPaused: !isFocused} : undefined
      }
      title={mascotEnabled ? mascotMessage : t('today.noWorkTitle')}
      message={t(
        mascotEnabled ? 'today.noWorkMascotMessage' : 'today.noWorkMessage',
      )}>
      <Button
        icon="add"
        label={t(isFirstWork ? 'today.createFirstWork' : 'today.createWork')}
        onPress={onCreate}
      />
      <View style={[layout.tightRow, layout.center]}>
        <Icon name="lock" size={13} color="textSecondary" />
        <Caption>{t('today.privacy')}</Caption>
      </View>
    </EmptyState>
  );
};
