import type { ClassSession, SessionChange } from '@spotset/core/classes';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../shell';
import { confirm, FormFrame, QueryScreen } from '../../../ui';
import { sessionCalls } from '../calls';
import { useT } from '../locales';
import { whenText } from '../parts/session-words';
import { useSession } from '../parts/use-session';
import { thenRefresh } from '../queries';
import { impactText, scopeOptions, useSessionFields } from './session-fields';
import { blameTimeField, changeBetween, editSessionFormSchema, formOf } from './session-form';

function EditSession({ session }: { session: ClassSession }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { clubTimeZone } = useUser();
  const shared = useSessionFields();
  const [before] = useState(() => formOf(session, clubTimeZone));

  const agreesToTell = async ({ startAt, scope = 'one' }: SessionChange): Promise<boolean> =>
    confirm({
      title: startAt
        ? t('edit.moveTitle', { when: format.dateTime(startAt) })
        : t('edit.changeTitle'),
      message: impactText(await sessionCalls.impact(session.id, scope)),
      confirmLabel: startAt ? t('edit.move') : t('edit.change'),
    });

  const save = async (change: SessionChange): Promise<unknown> => {
    const isNews = 'startAt' in change || 'room' in change || 'coachId' in change;
    if (isNews && !(await agreesToTell(change))) return false;
    return thenRefresh(sessionCalls.change(session.id, change).catch(blameTimeField));
  };

  return (
    <FormFrame
      eyebrow={t('edit.open')}
      title={session.className}
      subtitle={whenText(session, format)}
      schema={editSessionFormSchema}
      defaults={before}
      onSubmit={(after) => save(changeBetween(before, after, clubTimeZone))}
      fields={(values) => [
        session.seriesId !== null && {
          type: 'choice',
          name: 'scope',
          label: t('scope.title'),
          options: scopeOptions(),
        },
        ...shared.when(values),
        ...shared.setup(values),
      ]}
    />
  );
}

export function EditSessionScreen({ route }: ScreenProps<'EditClassSession'>): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('edit.open')} query={useSession(route.params.id)}>
      {(session) => <EditSession key={session.id} session={session} />}
    </QueryScreen>
  );
}
