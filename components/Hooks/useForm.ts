import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {FieldError} from '../../lib/Domain/validation';
import {useExclusiveAction} from './useActionRunner';
import {useAppNavigation} from './useAppNavigation';
import {useConfirmation, useToast} from './useOverlays';

interface FormOptions<Values> {
  /** Read once, on mount. */
  initialValues: Values;
  /** True when `initialValues` are themselves unsaved. */
  startsDirty?: boolean;
  /** Handles Android's Back button in place of closing the form. */
  onSystemBack?: () => void;
  /** Called when a changed form closes, saved or discarded. */
  onClose?: () => void;
}

interface Submission<Result> {
  isValid?: boolean;
  /** Runs first; a result of false cancels the submission. */
  confirmSave?: () => Promise<boolean>;
  save: () => Promise<Result>;
  /** Leaves the screen; the default goes back. */
  onSaved?: (result: Result) => void;
  errorMessage?: string;
}

export interface Form<Values> {
  values: Values;
  changeValues: (changes: Partial<Values>) => void;
  isDirty: boolean;
  isSaving: boolean;
  /** Hides `required` errors until the user has tried to save. */
  filterError: (error: FieldError | null) => FieldError | null;
  submit: <Result>(submission: Submission<Result>) => void;
  cancel: () => void;
}

/** The state of an editor screen. It closes only after a commit or a confirmed discard. */
export const useForm = <Values extends object>(
  options: FormOptions<Values>,
): Form<Values> => {
  const {startsDirty = false, onSystemBack, onClose} = options;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {runAction, isRunning: isSaving} = useExclusiveAction();
  const [initialJson] = useState(() => JSON.stringify(options.initialValues));
  const [values, setValues] = useState(options.initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSaved = useRef(false);
  const isDirty = startsDirty || JSON.stringify(values) !== initialJson;

  const confirmDiscard = (): Promise<boolean> =>
    requestConfirmation({
      icon: 'warning',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(isDirty || isSaving, async ({data: {action}}) => {
    const closeForm = (): void => {
      onClose?.();
      navigation.dispatch(action);
    };
    // A restore resets navigation after replacing the records behind the form.
    if (isSaved.current || action.type === 'RESET') {
      closeForm();
    } else if (isSaving) {
      return;
    } else if (onSystemBack && action.type === 'GO_BACK') {
      onSystemBack();
    } else if (await confirmDiscard()) {
      closeForm();
    }
  });

  const changeValues = useCallback(
    (changes: Partial<Values>) =>
      setValues(current => ({...current, ...changes})),
    [],
  );

  return {
    values,
    changeValues,
    isDirty,
    isSaving,
    filterError: error =>
      error?.code === 'required' && !isSubmitted ? null : error,
    // `pop` tells Cancel apart from Android's Back button, which sends GO_BACK.
    cancel: () => navigation.pop(),
    async submit({
      isValid = true,
      confirmSave,
      save,
      onSaved = () => navigation.pop(),
      errorMessage = t('errors.saveForm'),
    }) {
      if (isSaving || (confirmSave && !(await confirmSave()))) {
        return;
      }
      // The keyboard would cover the error toast.
      Keyboard.dismiss();
      setIsSubmitted(true);
      if (!isValid) {
        showToast({message: t('errors.invalidForm'), isError: true});
      } else if (!isSaved.current) {
        runAction(async () => {
          const result = await save();
          isSaved.current = true;
          onSaved(result);
        }, errorMessage);
      }
    },
  };
};
