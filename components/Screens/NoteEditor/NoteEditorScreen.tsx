import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Work} from '../../../lib/Domain/entities';
import {MAX_LENGTH} from '../../../lib/Domain/limits';
import {findById} from '../../../lib/Domain/lists';
import {validateText} from '../../../lib/Domain/validation';
import {layout} from '../../../styles/layout';
import type {ScreenProps, StackParams} from '../../App/routes';
import {CardList} from '../../Common/Card';
import {ButtonRow} from '../../Common/ListRow';
import {TextField} from '../../Common/TextField';
import {FieldErrorText} from '../../Forms/FieldErrorText';
import {FormScreen} from '../../Forms/FormScreen';
import {LengthCounter} from '../../Forms/LengthCounter';
import {useActionSheet, useDeleteConfirmation} from '../../Hooks/useOverlays';
import {useRuntime} from '../../Hooks/useRuntime';
import {useStoreState} from '../../Hooks/useStoreState';
import {WorkGuard} from '../../Features/WorkGuard';
import {useNoteForm} from './useNoteForm';

interface NoteEditorProps {
  work: Work;
  params: StackParams['NoteEditor'];
}

const NoteEditor: FC<NoteEditorProps> = ({
  work,
  params: {noteId, stepId, isRecovered = false},
}) => {
  const {t} = useTranslation();
  const {services, recoveredDraft} = useRuntime();
  const showActionSheet = useActionSheet();
  const confirmDelete = useDeleteConfirmation();
  const storedNote = useStoreState(state => findById(state.notes, noteId));
  const initialText = (isRecovered ? recoveredDraft : storedNote)?.text ?? '';
  const form = useNoteForm(
    {
      id: noteId,
      workId: work.id,
      stepId: findById(work.steps, stepId)?.id ?? null,
      text: initialText,
    },
    isRecovered,
  );
  const draft = form.values;
  const error = validateText(draft.text, MAX_LENGTH.note);
  const visibleError = form.filterError(error);

  const pickStep = (): Promise<void> =>
    showActionSheet(
      t('notes.attachTo'),
      [{id: null, name: t('notes.wholeWork')}, ...work.steps].map(
        ({id, name}) => ({
          icon: id === draft.stepId ? 'done' : 'link',
          label: name,
          onPress: () => form.changeValues({stepId: id}),
        }),
      ),
    );

  const saveNote = (): void =>
    form.submit({
      isValid: !error,
      save: () => services.saveNote(draft),
      errorMessage: t('errors.saveNote'),
    });

  const deleteNote = (): void =>
    form.submit({
      confirmSave: () =>
        confirmDelete(t('notes.deleteTitle'), t('notes.deleteMessage')),
      save: () => services.deleteNote(draft.id),
      errorMessage: t('errors.delete'),
    });

  return (
    <FormScreen title={t('notes.editorTitle')} form={form} onSave={saveNote}>
      <CardList>
        <ButtonRow
          icon="link"
          label={t('notes.step')}
          caption={work.title}
          value={
            findById(work.steps, draft.stepId)?.name ?? t('notes.wholeWork')
          }
          valueColor="primary"
          numberOfLines={1}
          onPress={pickStep}
        />
      </CardList>
      <TextField
        multiline
        label={t('notes.textLabel')}
        placeholder={t('notes.placeholder')}
        initialText={initialText}
        onChangeText={text => form.changeValues({text})}
        autoFocus={initialText === ''}
        hasError={visibleError !== null}
        style={styles.field}
      />
      <View style={layout.row}>
        <View style={layout.fill}>
          <FieldErrorText error={visibleError} />
        </View>
        <LengthCounter text={draft.text} maxLength={MAX_LENGTH.note} />
      </View>
      {storedNote && (
        <CardList>
          <ButtonRow
            icon="delete"
            label={t('notes.delete')}
            labelColor="danger"
            hasChevron={false}
            onPress={deleteNote}
          />
        </CardList>
      )}
    </FormScreen>
  );
};

export const NoteEditorScreen: FC<ScreenProps<'NoteEditor'>> = ({
  route: {params},
}) => (
  <WorkGuard workId={params.workId}>
    {work => <NoteEditor work={work} params={params} />}
  </WorkGuard>
);

const styles = StyleSheet.create({
  // The field takes the height that the keyboard leaves and scrolls inside, so
  // the caret stays visible in a long note.
  field: {flexGrow: 1, height: 110, maxHeight: 420, textAlignVertical: 'top'},
});
