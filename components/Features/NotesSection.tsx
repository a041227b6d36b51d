import {memo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {toCalendarDate} from '../../lib/Domain/dates';
import type {Note, Work} from '../../lib/Domain/entities';
import {findById} from '../../lib/Domain/lists';
import {spacing} from '../../styles/tokens';
import {joinLabels} from '../Common/accessibility';
import {AppText, Caption} from '../Common/AppText';
import {Card, CardList} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';
import {TextButton} from '../Common/TextButton';
import {Touchable} from '../Common/Touchable';
import {useAppNavigation} from '../Hooks/useAppNavigation';
import {useFormatters} from '../Hooks/useFormatters';
import {useDependencies} from '../Hooks/useRuntime';
import {useStoreState} from '../Hooks/useStoreState';

interface NoteRowProps {
  note: Note;
  stepName: string | undefined;
}

const NoteRow = memo<NoteRowProps>(({note, stepName}) => {
  const navigation = useAppNavigation();
  const {formatDate} = useFormatters();
  const {id: noteId, workId, stepId} = note;
  const date = formatDate(toCalendarDate(new Date(note.createdAt)));
  const caption = stepName === undefined ? date : `${stepName} · ${date}`;
  return (
    <Touchable
      label={joinLabels(note.text, caption)}
      onPress={() =>
        navigation.navigate('NoteEditor', {workId, stepId, noteId})
      }
      style={styles.row}>
      <AppText numberOfLines={4}>{note.text}</AppText>
      <Caption>{caption}</Caption>
    </Touchable>
  );
});

interface NotesSectionProps {
  work: Work;
  /** Limits the list to one step; null lists every note of the work. */
  stepId: string | null;
}

export const NotesSection: FC<NotesSectionProps> = ({work, stepId}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {createId} = useDependencies();
  const notes = useStoreState(state =>
    state.notes
      .filter(note =>
        stepId ? note.stepId === stepId : note.workId === work.id,
      )
      .reverse(),
  );
  return (
    <>
      <SectionHeader title={t('notes.title')}>
        <TextButton
          label={t('notes.add')}
          onPress={() =>
            navigation.navigate('NoteEditor', {
              workId: work.id,
              stepId,
              noteId: createId(),
            })
          }
        />
      </SectionHeader>
      {notes.length === 0 ? (
        <Card>
          <Caption>{t('notes.empty')}</Caption>
        </Card>
      ) : (
        <CardList>
          {notes.map(note => (
            <NoteRow
              key={note.id}
              note={note}
              stepName={
                stepId ? undefined : findById(work.steps, note.stepId)?.name
              }
            />
          ))}
        </CardList>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
