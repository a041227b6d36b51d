import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {requireById} from '../../lib/Domain/lists';
import {isStepDone} from '../../lib/Domain/progress';
import type {ProgressChange} from '../../lib/Domain/stepProgress';
import {useActionRunner} from './useActionRunner';
import {useMascotToast} from './useMascot';
import {useServices} from './useRuntime';

export type ChangeProgress = (change: ProgressChange) => Promise<void>;

/** Saves a progress change, and shows the step-done toast if it finishes the step. */
export const useProgressChange = (
  workId: string,
  stepId: string,
): ChangeProgress => {
  const {t} = useTranslation();
  const {changeProgress} = useServices();
  const runAction = useActionRunner();
  const showMascotToast = useMascotToast();

  return useCallback(
    change =>
      runAction(async () => {
        const key = {workId, stepId};
        const {work, previousWork} = await changeProgress(key, change);
        const snapshot = requireById(previousWork.steps, stepId);
        if (
          isStepDone(requireById(work.steps, stepId)) &&
          !isStepDone(snapshot)
        ) {
          showMascotToast('stepDone', {
            label: t('common.undo'),
            onPress: () =>
              runAction(() => changeProgress(key, {type: 'restore', snapshot})),
          });
        }
      }),
    [workId, stepId, changeProgress, runAction, showMascotToast, t],
  );
};
