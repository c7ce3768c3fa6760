import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../controls/button';
import { FormSubmit } from '../form/bound-fields';
import { useAppForm, type AppForm, type Draft, type FormOptions } from '../form/use-app-form';
import { useFreshDefaults } from '../form/use-fresh-defaults';
import { useT } from '../locales';
import { confirm, toast, type Question } from '../overlays/overlay-store';
import { useAction } from '../overlays/use-action';
import { Screen } from '../screen/screen';
import type { FrameProps } from '../screen/screen-frame';
import { useClose } from '../screen/use-close';
import { DescribedField, type FieldSpec } from './described-field';

/** `false` leaves a field out, so that one can depend on another. */
export type FieldSpecs<Values extends FieldValues> = readonly (FieldSpec<Values> | false)[];

interface FormFrameProps<Values extends FieldValues>
  extends
    FormOptions<Values>,
    Pick<FrameProps, 'title' | 'eyebrow' | 'subtitle' | 'actions' | 'back'> {
  fields: NoInfer<
    FieldSpecs<Values> | ((values: Draft<Values>, form: AppForm<Values>) => FieldSpecs<Values>)
  >;
  submitLabel?: string;
  savedMessage?: string;
  /** What follows a save, in place of leaving the screen. */
  onSaved?: () => void;
  /** Deleting or archiving the record, after a question. */
  remove?: { label: string; question: Pick<Question, 'title' | 'message'>; run: () => unknown };
  /** Under the fields. */
  children?: ReactNode;
}

/** The admin console's one form: it checks, saves, says so and leaves. */
export function FormFrame<Values extends FieldValues>(props: FormFrameProps<Values>): ReactElement {
  const { title, eyebrow, subtitle, actions, back, schema, defaults, guard, fields, remove } =
    props;
  const t = useT();
  const close = useClose();
  const form = useAppForm<Values>({
    schema,
    defaults,
    guard,
    onSubmit: async (values) => {
      if ((await props.onSubmit(values)) === false) return false;
      toast(props.savedMessage ?? t('saved'));
      (props.onSaved ?? close)();
      return true;
    },
  });
  useFreshDefaults(form, defaults);
  const removal = useAction(async () => {
    if (!remove) return;
    if (!(await confirm({ ...remove.question, confirmLabel: remove.label, danger: true }))) return;
    await form.unguarded(async () => {
      await remove.run();
      close();
    });
  });
  const specs = typeof fields === 'function' ? fields(form.watch(), form) : fields;

  return (
    <Screen
      {...{ title, eyebrow, subtitle, actions, back }}
      gap="card"
      footer={<FormSubmit form={form} label={props.submitLabel} />}
    >
      {specs.map(
        (spec, index) =>
          spec && <DescribedField key={spec.name ?? index} form={form} spec={spec} />,
      )}
      {props.children}
      {remove && (
        <Button kind="danger" label={remove.label} busy={removal.busy} onPress={removal.run} />
      )}
    </Screen>
  );
}
