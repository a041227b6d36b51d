import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../Common/Card';
import {ButtonRow} from '../../Common/ListRow';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useDeleteConfirmation, useToast} from '../../Hooks/useOverlays';
import {useServices} from '../../Hooks/useRuntime';
import {ExportRow} from '../../Features/ExportRow';

export const DataCard: FC = () => {
  const {t, i18n} = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const runAction = useActionRunner();
  const confirmDelete = useDeleteConfirmation();
  const showToast = useToast();

  const deleteAllData = async (): Promise<void> => {
    const isConfirmed = await confirmDelete(
      t('settings.deleteAllTitle'),
      t('settings.deleteAllMessage'),
    );
    if (isConfirmed) {
      await services.deleteAllData();
      // Deleting resets the language, and `t` is fixed to the previous one.
      showToast({message: i18n.t('toasts.allDeleted')});
    }
  };

  return (
    <CardList>
      <ExportRow label={t('settings.export')} />
      <ButtonRow
        icon="importFile"
        label={t('restoreHelp.title')}
        caption={t('restoreHelp.summary')}
        onPress={() => navigation.navigate('RestoreHelp')}
      />
      <ButtonRow
        icon="delete"
        label={t('settings.deleteAll')}
        labelColor="danger"
        hasChevron={false}
        onPress={() => runAction(deleteAllData, t('errors.delete'))}
      />
    </CardList>
  );
};
