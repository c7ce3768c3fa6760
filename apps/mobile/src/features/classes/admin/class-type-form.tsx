import { classIcons, newClassTypeSchema, type ClassType } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame, RecordScreen } from '../../../ui';
import { MediaField } from '../../media/media-field';
import { classTypeCalls } from '../calls';
import { useT } from '../locales';
import { classIconNames } from '../parts/class-cover';
import { classTypesQuery, thenRefresh } from '../queries';

const blankType = { ...newClassTypeSchema.omit({ name: true }).parse({}), kcal: null };

export function ClassTypeForm({ type }: { type?: ClassType }): ReactElement {
  const t = useT();
  return (
    <FormFrame
      title={type?.name ?? t('types.new')}
      schema={newClassTypeSchema}
      defaults={type ?? blankType}
      onSubmit={(values) =>
        thenRefresh(type ? classTypeCalls.change(type.id, values) : classTypeCalls.add(values))
      }
      remove={
        type && {
          label: t('types.remove'),
          question: {
            title: t('types.removeTitle', { name: type.name }),
            message: t('types.removeMessage'),
          },
          run: () => thenRefresh(classTypeCalls.remove(type.id)),
        }
      }
      fields={[
        { type: 'text', name: 'name', label: t('types.name') },
        {
          type: 'text',
          name: 'description',
          label: t('types.description'),
          multiline: true,
          optional: true,
        },
        {
          type: 'pair',
          fields: [
            {
              type: 'number',
              name: 'durationMin',
              label: t('types.duration'),
              unit: 'min',
              placeholder: String(blankType.durationMin),
              whole: true,
            },
            { type: 'number', name: 'kcal', label: t('types.kcal'), unit: 'kcal', whole: true },
          ],
        },
        {
          type: 'switch',
          name: 'bookingRequired',
          label: t('types.bookingRequired'),
          hint: t('types.bookingHint'),
        },
        {
          type: 'picker',
          name: 'icon',
          label: t('types.icon'),
          options: classIcons.map((value) => ({
            value,
            label: t(`icons.${value}`),
            icon: classIconNames[value],
          })),
        },
        {
          type: 'custom',
          name: 'videoUrl',
          render: (field) => <MediaField {...field} kind="video" label={t('types.video')} />,
        },
        {
          type: 'custom',
          name: 'imageUrl',
          render: (field) => <MediaField {...field} kind="image" label={t('types.picture')} />,
        },
      ]}
    />
  );
}

export function ClassTypeFormScreen({ route }: ScreenProps<'ClassTypeForm'>): ReactElement {
  const t = useT();
  return (
    <RecordScreen title={t('types.title')} query={useQuery(classTypesQuery)} id={route.params?.id}>
      {(type) => <ClassTypeForm type={type} />}
    </RecordScreen>
  );
}
