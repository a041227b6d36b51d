import {useEffect} from 'react';
import type {NoteDraft} from '../../../lib/Domain/entities';
import {useForm, type Form} from '../../Hooks/useForm';
import {useServices} from '../../Hooks/useRuntime';

// A toast on each keystroke would not help: the text is still in the form.
const logFailure = (error: unknown): void =>
  console.warn('Saving the note draft failed', error);

/** A form whose unsaved values are stored for the next launch until it is saved or discarded. */
export const useNoteForm = (
  initialValues: NoteDraft,
  isRecovered: boolean,
): Form<NoteDraft> => {
  const {saveNoteDraft} = useServices();
  const form = useForm({
    initialValues,
    startsDirty: isRecovered,
    onClose: () => saveNoteDraft(null).catch(logFailure),
  });

  const draft = form.isDirty ? form.values : null;
  useEffect(() => {
    saveNoteDraft(draft).catch(logFailure);
  }, [draft, saveNoteDraft]);

  return form;
};
