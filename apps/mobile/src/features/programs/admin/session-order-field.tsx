import { MAX_PROGRAM_SESSIONS } from '@spotset/core/programs';
import { useState, type ReactElement } from 'react';
import { Button, Field, IconButton, PickerSheet, Row, Rows, type FieldBinding } from '../../../ui';
import { MoveButtons } from '../../training/sessions/item-parts';
import { sizeOf } from '../../training/sessions/session-row';
import { useWorkoutSessions } from '../../training/use-workout-sessions';
import { useT } from '../locales';

export function SessionOrderField({
  value,
  onChange,
  error,
}: FieldBinding<string[]>): ReactElement {
  const t = useT();
  const { club = [], byId } = useWorkoutSessions();
  const [picking, setPicking] = useState(false);
  const ids = value ?? [];

  const row = (id: string, index: number): ReactElement => {
    const name = byId.get(id)?.name ?? '';
    const others = ids.filter((_, other) => other !== index);
    const moveTo = (place: number): void =>
      onChange([...others.slice(0, place), id, ...others.slice(place)]);
    return (
      <Row
        key={index}
        title={name}
        actions={
          <>
            <MoveButtons
              name={name}
              index={index}
              count={ids.length}
              onMove={(step) => moveTo(index + step)}
            />
            <IconButton
              kind="quiet"
              icon="close"
              label={t('form.removeSession', { name })}
              onPress={() => onChange(others)}
            />
          </>
        }
      />
    );
  };

  return (
    <Field label={t('form.sessions')} hint={t('form.sessionsHint')} error={error}>
      <Rows>{ids.map(row)}</Rows>
      {ids.length < MAX_PROGRAM_SESSIONS && (
        <Button
          kind="secondary"
          icon="add"
          label={t('form.addSession')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <PickerSheet
          title={t('form.addSession')}
          options={club.map(({ id, name, items }) => ({
            value: id,
            label: name,
            detail: sizeOf(items),
          }))}
          onPick={(session) => {
            onChange([...ids, session.value]);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
