import {useTranslation} from 'react-i18next';
import type {WorkStep} from '../../../lib/Domain/entities';
import {BOUNDS} from '../../../lib/Domain/limits';
import {canReschedule} from '../../../lib/Domain/workSchedule';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {
  useActionSheet,
  useDeleteConfirmation,
  useToast,
} from '../../Hooks/useOverlays';
import {useServices} from '../../Hooks/useRuntime';
import type {MenuAction} from '../../Modals/ActionSheet';

/** Returns the function that opens the step's menu. */
export const useStepMenu = ({work, step}: WorkStep): (() => void) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const runAction = useActionRunner();
  const showActionSheet = useActionSheet();
  const confirmDelete = useDeleteConfirmation();
  const showToast = useToast();
  const workId = work.id;

  const deleteStep = async (): Promise<void> => {
    const isConfirmed = await confirmDelete(
      t('stepDetail.deleteTitle'),
      t('stepDetail.deleteMessage', {name: step.name}),
    );
    if (isConfirmed) {
      const update = await services.deleteStep({workId, stepId: step.id});
      const action = {
        label: t('reschedule.action'),
        onPress: () => navigation.navigate('Reschedule', {workId}),
      };
      navigation.goBack();
      showToast({
        message: t('toasts.stepDeleted'),
        action: canReschedule(update.work) ? action : undefined,
      });
    }
  };

  const actions: MenuAction[] = [
    {
      icon: work.category,
      label: t('stepDetail.openWork'),
      onPress: () => navigation.popTo('WorkDetail', {workId}),
    },
    {
      icon: 'steps',
      label: t('steps.edit'),
      onPress: () => navigation.navigate('EditSteps', {workId}),
    },
  ];
  if (work.steps.length > BOUNDS.stepCount.min) {
    actions.push({
      icon: 'delete',
      label: t('stepDetail.delete'),
      isDestructive: true,
      onPress: () => runAction(deleteStep, t('errors.delete')),
    });
  }
  return () => showActionSheet(step.name, actions);
};
