import { useNavigation } from '@react-navigation/native';
import { threadFormSchema, threadTopics, threadTopicSchema } from '@spotset/core/contact';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useOnline, useUser } from '../../../data';
import { errorCodeText } from '../../../i18n';
import { goBack, replace, type ScreenProps } from '../../../shell';
import {
  Banner,
  Button,
  FormChoice,
  FormSubmit,
  FormText,
  Inline,
  Screen,
  useAppForm,
} from '../../../ui';
import { FaqMatches } from '../answers/faq-matches';
import { useT } from '../locales';
import { ClosedClubBanner } from '../member/closed-club-banner';
import { AttachedPhoto } from '../photos/attached-photo';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { AttachedContext } from './attached-context';
import {
  newThreadDraft,
  sendNewThread,
  type NewThreadDraft,
  type Occasion,
} from './new-thread-draft';
import { RecipientPicker } from './recipient-picker';

function NewThreadForm({ occasion }: { occasion: Occasion }): ReactElement {
  const t = useT();
  const isMember = useUser().role === 'member';
  const online = useOnline();
  const navigation = useNavigation();
  const draft = newThreadDraft(occasion);
  const {
    topic = threadTopicSchema.catch('question').parse(occasion.topic),
    subject = '',
    body = '',
    photo,
  } = draft.useValue();
  const [formId] = useState(() => draft.get().id ?? randomUUID());
  const setPhoto = (picked: NewThreadDraft['photo']): void =>
    draft.set({ ...draft.get(), photo: picked });
  const picker = usePhotoPicker(setPhoto);
  const form = useAppForm({
    schema: threadFormSchema,
    defaults: { topic, subject, body },
    guard: false,
    onSubmit: async (values) => {
      const { id } = await sendNewThread(occasion, values, formId);
      if (navigation.isFocused()) replace('Thread', { id });
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) =>
          type === 'change' && draft.set({ ...draft.get(), ...values }),
      }),
    [subscribe, draft],
  );

  return (
    <Screen
      compact
      title={isMember ? t('write') : t('desk.write')}
      subtitle={isMember ? undefined : occasion.name}
      gap="card"
      footer={
        <FormSubmit
          form={form}
          label={form.error ? t('unsent.retry') : t('send')}
          disabled={picker.uploading}
        />
      }
    >
      {!online && !form.error && (
        <Banner
          icon="cloud-offline-outline"
          title={errorCodeText('offline')}
          message={t('form.kept')}
        />
      )}
      {isMember && <ClosedClubBanner />}
      <FormChoice
        form={form}
        name="topic"
        label={t('form.topic')}
        options={threadTopics.map((value) => ({ value, label: t(`topic.${value}`) }))}
      />
      <AttachedContext occasion={occasion} topic={topic} />
      <FormText form={form} name="subject" label={t('form.subject')} />
      {isMember && <FaqMatches subject={subject} />}
      <FormText form={form} name="body" label={t('form.body')} multiline />
      {photo ? (
        <AttachedPhoto photo={photo} onRemove={() => setPhoto(undefined)} />
      ) : (
        <Inline>
          <Button
            small
            kind="secondary"
            icon="image-outline"
            label={t('photo.add')}
            busy={picker.uploading}
            onPress={picker.pick}
          />
        </Inline>
      )}
    </Screen>
  );
}

export function NewThreadScreen({
  route: { params = {} },
}: ScreenProps<'NewThread'>): ReactElement {
  const t = useT();
  if (useUser().role === 'member' || params.userId) {
    return <NewThreadForm key={JSON.stringify(params)} occasion={params} />;
  }
  return (
    <Screen compact title={t('desk.write')}>
      <RecipientPicker
        onPick={(member) => replace('NewThread', { ...params, ...member })}
        onClose={goBack}
      />
    </Screen>
  );
}
