import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { Banner } from '../content/banner';
import { Button, type ButtonProps } from '../controls/button';
import { ChoiceField, MultiChoiceField, type OptionValue } from '../fields/choice-field';
import { DateField, TimeField } from '../fields/date-time-fields';
import { NumberField } from '../fields/number-field';
import { MultiPickerField, PickerField } from '../fields/picker-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { useT } from '../locales';
import type { AppForm } from './use-app-form';
import { useFormField } from './use-form-field';

/** A field's own props, less those that the form supplies. */
export type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error' | 'ref'>;

type BoundField<Props> = <Values extends FieldValues>(
  props: Unbound<Props> & { form: AppForm<Values>; name: Path<NoInfer<Values>> },
) => ReactElement;

function bind<Props extends object>(
  Control: ComponentType<Props>,
  { focusable = false } = {},
): BoundField<Props> {
  return function Bound({ form, name, ...own }) {
    const props = { ...own, ...useFormField(form, name, focusable) };
    return <Control {...(props as Props)} />;
  };
}

export const FormText = bind(TextField, { focusable: true });
export const FormNumber = bind(NumberField, { focusable: true });
export const FormSwitch = bind(SwitchField);
export const FormChoice = bind(ChoiceField<OptionValue>);
export const FormMultiChoice = bind(MultiChoiceField<OptionValue>);
export const FormPicker = bind(PickerField<OptionValue>);
export const FormMultiPicker = bind(MultiPickerField<OptionValue>);
export const FormDate = bind(DateField);
export const FormTime = bind(TimeField);

interface FormSubmitProps extends Partial<Omit<ButtonProps, 'onPress' | 'busy'>> {
  form: Pick<AppForm<FieldValues>, 'submit' | 'saving' | 'error'>;
}

/** The form's main button, under the reason why its last try failed. */
export function FormSubmit({ form, label, ...button }: FormSubmitProps): ReactNode {
  const t = useT();
  return (
    <>
      {!!form.error && <Banner tone="bad" message={form.error} />}
      <Button {...button} label={label ?? t('save')} busy={form.saving} onPress={form.submit} />
    </>
  );
}
