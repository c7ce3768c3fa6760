import { sessionPlanSchema, type SessionPlan } from '@spotset/core/training';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FormFrame } from '../../../ui';
import { useT } from '../locales';
import { ItemListField } from './item-list-field';

interface SessionBuilderProps extends Pick<
  ComponentProps<typeof FormFrame<SessionPlan>>,
  'onSubmit' | 'onSaved' | 'remove'
> {
  isNew: boolean;
  plan: SessionPlan | undefined;
  /** Over the fields. */
  notice?: ReactNode;
}

/** The one form for a member's sessions and the club's. */
export function SessionBuilder({
  isNew,
  plan,
  notice,
  ...frame
}: SessionBuilderProps): ReactElement {
  const t = useT();
  return (
    <FormFrame
      {...frame}
      title={isNew ? t('sessions.new') : t('sessions.edit')}
      schema={sessionPlanSchema}
      defaults={{ name: plan?.name ?? '', items: plan?.items ?? [] }}
      fields={(_values, form) => [
        !!notice && { type: 'content', content: notice },
        { type: 'text', name: 'name', label: t('builder.name') },
        { type: 'content', content: <ItemListField form={form} /> },
      ]}
    />
  );
}
