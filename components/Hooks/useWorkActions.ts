import {useTranslation} from 'react-i18next';
import type {Work, WorkStatus} from '../../lib/Domain/entities';
import {listOpenSteps} from '../../lib/Domain/progress';
import type {MenuAction} from '../Modals/ActionSheet';
import {useActionRunner} from './useActionRunner';
import {useMascotToast} from './useMascot';
import {useConfirmation, useDeleteConfirmation, useToast} from './useOverlays';
import {useRuntime} from './useRuntime';

interface WorkActions {
  completeAction: MenuAction;
  restoreAction: MenuAction;
  /** Restore, Archive and Delete, as far as the work's status allows them. */
  rowActions: MenuAction[];
}

/** The status actions of a work, with their confirmations and toasts. */
export const useWorkActions = (
  work: Work,
  onDeleted?: () => void,
): WorkActions => {
  const {t} = useTranslation();
  const {services, store} = useRuntime();
  const runAction = useActionRunner();
  const requestConfirmation = useConfirmation();
  const confirmDelete = useDeleteConfirmation();
  const showToast = useToast();
  const showMascotToast = useMascotToast();

  const completeWork = async (): Promise<void> => {
    const count = listOpenSteps(work).length;
    const isConfirmed = await requestConfirmation({
      icon: 'finish',
      title: t('workActions.completeTitle'),
      message:
        count > 0
          ? t('workActions.completeOpenSteps', {count})
          : t('workActions.completeMessage'),
      confirmLabel: t('workActions.completeConfirm'),
    });
    if (isConfirmed) {
      await services.setWorkStatus(work.id, 'completed');
      showMascotToast('workDone');
    }
  };

  const changeStatus = async (
    status: WorkStatus,
    message: string,
  ): Promise<void> => {
    await services.setWorkStatus(work.id, status);
    showToast({
      message,
      action: {
        label: t('common.undo'),
        onPress: () =>
          runAction(() => services.setWorkStatus(work.id, work.status)),
      },
    });
  };

  const deleteWork = async (): Promise<void> => {
    const noteCount = store
      .getState()
      .notes.filter(note => note.workId === work.id).length;
    const isConfirmed = await confirmDelete(
      t('workActions.deleteTitle'),
      t(
        noteCount > 0
          ? 'workActions.deleteWithNotes'
          : 'workActions.deleteMessage',
        {
          title: work.title,
          steps: t('units.steps', {count: work.steps.length}),
          notes: t('units.notes', {count: noteCount}),
        },
      ),
    );
    if (isConfirmed) {
      await services.deleteWork(work.id);
      showToast({message: t('toasts.workDeleted')});
      onDeleted?.();
    }
  };

  const archiveAction: MenuAction = {
    icon: 'archive',
    label: t('workActions.archive'),
    onPress: () =>
      runAction(() => changeStatus('archived', t('toasts.workArchived'))),
  };
  const restoreAction: MenuAction = {
    icon: 'restore',
    label: t('workActions.restore'),
    onPress: () =>
      runAction(() => changeStatus('active', t('toasts.workRestored'))),
  };
  const statusActions = {
    active: [archiveAction],
    completed: [restoreAction, archiveAction],
    archived: [restoreAction],
  }[work.status];

  return {
    completeAction: {
      icon: 'finish',
      label: t('workActions.complete'),
      onPress: () => runAction(completeWork),
    },
    restoreAction,
    rowActions: [
      ...statusActions,
      {
        icon: 'delete',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => runAction(deleteWork, t('errors.delete')),
      },
    ],
  };
};
