import { goals } from '@spotset/core/accounts';
import {
  DEFAULT_SESSIONS_PER_WEEK,
  newProgramSchema,
  programSexes,
  type Program,
} from '@spotset/core/programs';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame } from '../../../ui';
import { ArchivedBanner, removalOf } from '../../library/admin/archive';
import { useSave } from '../../library/admin/use-save';
import { CatalogueScreen } from '../../library/catalogue-screen';
import { useT } from '../locales';
import { goalName } from '../program-words';
import { programCatalogue, usePrograms } from '../use-programs';
import { SessionOrderField } from './session-order-field';

export function ProgramForm({ program }: { program?: Program }): ReactElement {
  const t = useT();
  const save = useSave(programCatalogue, program);
  return (
    <FormFrame
      title={program ? t('form.edit') : t('form.add')}
      schema={newProgramSchema}
      defaults={
        program ?? {
          sex: 'any',
          weeks: 8,
          sessionsPerWeek: DEFAULT_SESSIONS_PER_WEEK,
          sessionIds: [],
        }
      }
      onSubmit={save}
      remove={removalOf(programCatalogue, program, t('form.removeMessage'))}
      fields={[
        !!program?.archived && {
          type: 'content',
          content: <ArchivedBanner catalogue={programCatalogue} id={program.id} />,
        },
        { type: 'text', name: 'name', label: t('form.name') },
        {
          type: 'text',
          name: 'description',
          label: t('form.description'),
          optional: true,
          multiline: true,
        },
        {
          type: 'choice',
          name: 'goal',
          label: t('form.goal'),
          options: goals.map((value) => ({ value, label: goalName(value) })),
        },
        {
          type: 'choice',
          name: 'sex',
          label: t('form.sex'),
          options: programSexes.map((value) => ({ value, label: t(`sex.${value}`) })),
        },
        {
          type: 'pair',
          fields: [
            { type: 'number', name: 'weeks', label: t('form.weeks'), whole: true },
            {
              type: 'number',
              name: 'sessionsPerWeek',
              label: t('form.sessionsPerWeek'),
              whole: true,
            },
          ],
        },
        { type: 'custom', name: 'sessionIds', render: (field) => <SessionOrderField {...field} /> },
      ]}
    />
  );
}

export function ProgramFormScreen({ route }: ScreenProps<'ProgramForm'>): ReactElement {
  const t = useT();
  const view = usePrograms();
  const id = route.params?.id;
  if (!id) return <ProgramForm />;
  return (
    <CatalogueScreen view={view} id={id} title={t('form.edit')} notFound={t('detail.notFound')}>
      {(program) => <ProgramForm program={program} />}
    </CatalogueScreen>
  );
}
