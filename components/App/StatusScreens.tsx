import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {layout} from '../../styles/layout';
import {useColors} from '../../styles/theme';
import {AppIcon} from '../Common/AppIcon';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {Screen} from '../Common/Screen';

export const LoadingScreen: FC = () => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Screen>
      <View style={[layout.fill, layout.center, layout.stack]}>
        <AppIcon size={96} />
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      </View>
    </Screen>
  );
};

interface FailureScreenProps {
  cause: 'unreadableData' | 'newerData' | 'crash';
  onRetry: () => void;
}

export const FailureScreen: FC<FailureScreenProps> = ({cause, onRetry}) => {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t(`failure.${cause}.title`)}
        message={t(`failure.${cause}.message`)}>
        <Button label={t('common.retry')} icon="restore" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
};
