import { MAX_MESSAGE_LENGTH, type Thread } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { errorText, fieldErrorText } from '../../../i18n';
import { Banner, IconButton, Inline, Text, TextField } from '../../../ui';
import { useT } from '../locales';
import { AttachedPhoto } from '../photos/attached-photo';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { draftOf, editDraft, isBlank } from './drafts';
import { useSending } from './outbox';

interface ComposerProps {
  thread: Thread;
  label: string;
  note?: boolean;
  onSend: () => unknown;
}

export function Composer({ thread, label, note, onSend }: ComposerProps): ReactElement {
  const t = useT();
  const draft = draftOf(thread.id, note).useValue();
  const { refusal } = useSending(thread.id);
  const picker = usePhotoPicker((photo) => editDraft(thread, { photo }, note));

  const tooLong = draft.body.trim().length > MAX_MESSAGE_LENGTH;
  const error = tooLong
    ? fieldErrorText({ code: 'too_long', params: { max: MAX_MESSAGE_LENGTH } })
    : !!refusal && !isBlank(draft) && errorText(refusal);

  return (
    <>
      {!!error && <Banner tone="bad" message={error} />}
      {picker.uploading && (
        <Text role="status" variant="caption" color="muted">
          {t('photo.uploading')}
        </Text>
      )}
      {draft.photo && (
        <AttachedPhoto
          photo={draft.photo}
          onRemove={() => editDraft(thread, { photo: null }, note)}
        />
      )}
      <Inline>
        <IconButton
          icon="image-outline"
          label={t('photo.add')}
          disabled={picker.uploading}
          onPress={picker.pick}
        />
        <TextField
          grow
          slim
          multiline
          hideLabel
          label={label}
          placeholder={label}
          value={draft.body}
          onChange={(body) => editDraft(thread, { body }, note)}
        />
        <IconButton
          kind="primary"
          icon={note ? 'lock-closed' : 'arrow-up'}
          label={note ? t('desk.saveNote') : t('send')}
          disabled={isBlank(draft) || tooLong || picker.uploading}
          onPress={onSend}
        />
      </Inline>
    </>
  );
}
