import { exerciseNoteId, exerciseNoteSchema } from '@spotset/core/training';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useUser } from '../../../data';
import { saveRecord, useRecords } from '../../../data/sync';
import { Card, FormSheet, FormText, Icon, Inline, Text, useAppForm } from '../../../ui';
import { useT } from '../locales';
import { exerciseNoteRecords } from '../record-types';

interface NoteProps {
  exerciseId: string;
}

function useNoteText(exerciseId: string): string {
  const { data: notes } = useRecords(exerciseNoteRecords);
  return notes?.find(({ record }) => record.exerciseId === exerciseId)?.record.text ?? '';
}

export function NoteSheet({
  exerciseId,
  onClose,
}: NoteProps & { onClose: () => void }): ReactElement {
  const t = useT();
  const id = exerciseNoteId(useUser().id, exerciseId);
  const form = useAppForm({
    schema: exerciseNoteSchema,
    defaults: { exerciseId, text: useNoteText(exerciseId) },
    onSubmit: (note) => saveRecord(exerciseNoteRecords, id, note).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('note.title')} onClose={onClose}>
      <FormText
        form={form}
        name="text"
        label={t('tools.note')}
        hint={t('note.hint')}
        placeholder={t('note.example')}
        hideLabel
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** Her private note on an exercise, if she has one. */
export function ExerciseNote({ exerciseId }: NoteProps): ReactNode {
  const text = useNoteText(exerciseId);
  const [editing, setEditing] = useState(false);
  return (
    <>
      {text !== '' && (
        <Card padding="md" onPress={() => setEditing(true)}>
          <Inline align="start">
            <Icon name="document-text-outline" color="secondary" />
            <Text grow>{text}</Text>
          </Inline>
        </Card>
      )}
      {editing && <NoteSheet exerciseId={exerciseId} onClose={() => setEditing(false)} />}
    </>
  );
}
