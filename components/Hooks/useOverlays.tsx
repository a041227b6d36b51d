import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ToastContext, type Toast} from '../App/ToastHost';
import {ActionSheet, type MenuAction} from '../Modals/ActionSheet';
import {Dialog, type DialogContent} from '../Modals/Dialog';
import {ModalContext, type ShowModal} from '../Modals/ModalHost';
import {useRequiredContext} from './useRequiredContext';

export const useToast = (): ((toast: Toast) => void) =>
  useRequiredContext(ToastContext, 'ToastContext');

export const useModal = (): ShowModal =>
  useRequiredContext(ModalContext, 'ModalContext');

export const useConfirmation = (): ((
  content: DialogContent,
) => Promise<boolean>) => {
  const showModal = useModal();
  return useCallback(
    async content => {
      const result = await showModal<true>(close => (
        <Dialog
          {...content}
          onConfirm={() => close(true)}
          onCancel={() => close(null)}
        />
      ));
      return result === true;
    },
    [showModal],
  );
};

export const useDeleteConfirmation = (): ((
  title: string,
  message: string,
) => Promise<boolean>) => {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return (title, message) =>
    requestConfirmation({
      icon: 'delete',
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
};

export const useActionSheet = (): ((
  title: string,
  actions: MenuAction[],
) => Promise<void>) => {
  const showModal = useModal();
  return async (title, actions) => {
    const action = await showModal<MenuAction>(close => (
      <ActionSheet title={title} actions={actions} onClose={close} />
    ));
    action?.onPress();
  };
};
