import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {BackupError, type Backup} from '../../../lib/Domain/backup';
import {MAX_BACKUP_MEGABYTES} from '../../../lib/Domain/limits';
import {layout} from '../../../styles/layout';
import {useColors} from '../../../styles/theme';
import type {ScreenProps} from '../../App/routes';
import {AppText, Caption} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {FormHeader} from '../../Common/Header';
import {Notice} from '../../Common/Notice';
import {Screen} from '../../Common/Screen';
import {useForm} from '../../Hooks/useForm';
import {useIncomingBackup} from '../../Hooks/useIncomingBackup';
import {useConfirmation, useToast} from '../../Hooks/useOverlays';
import {useServices} from '../../Hooks/useRuntime';
import {BackupSummary} from './BackupSummary';

interface RejectionProps {
  error: unknown;
  onClose: () => void;
}

const Rejection: FC<RejectionProps> = ({error, onClose}) => {
  const {t} = useTranslation();
  const backupError = error instanceof BackupError ? error : null;
  return (
    <EmptyState
      icon="importFile"
      title={t('restore.rejectedTitle')}
      message={t(`restore.reasons.${backupError?.reason ?? 'unreadable'}`, {
        max: MAX_BACKUP_MEGABYTES,
      })}>
      {backupError?.location && (
        <Caption centered numberOfLines={3}>
          {t('restore.location', {location: backupError.location})}
        </Caption>
      )}
      <Notice tone="success" icon="lock" message={t('restore.unchanged')} />
      <Button label={t('common.close')} onPress={onClose} />
    </EmptyState>
  );
};

export const RestoreScreen: FC<ScreenProps<'Restore'>> = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const {restoreBackup} = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const form = useForm({initialValues: {}});
  const result = useIncomingBackup();

  const showRestoredData = (): void => {
    navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
    // Restoring can change the language, and `t` is fixed to the previous one.
    showToast({message: i18n.t('toasts.restored')});
  };

  const confirmRestore = (): Promise<boolean> =>
    requestConfirmation({
      icon: 'importFile',
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage'),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    });

  const submitBackup = (backup: Backup): void =>
    form.submit({
      confirmSave: confirmRestore,
      save: () => restoreBackup(backup),
      onSaved: showRestoredData,
      errorMessage: t('errors.restore'),
    });

  return (
    <Screen
      header={<FormHeader title={t('restore.title')} onCancel={form.cancel} />}
      footer={
        result.status === 'ready' && (
          <Button
            label={t('restore.action')}
            isBusy={form.isSaving}
            onPress={() => submitBackup(result.value)}
          />
        )
      }>
      {result.status === 'pending' && (
        <View style={[layout.fill, layout.center, layout.stack]}>
          <ActivityIndicator color={colors.primary} />
          <AppText color="textSecondary">{t('restore.reading')}</AppText>
        </View>
      )}
      {result.status === 'failed' && (
        <Rejection error={result.error} onClose={form.cancel} />
      )}
      {result.status === 'ready' && <BackupSummary backup={result.value} />}
    </Screen>
  );
};
