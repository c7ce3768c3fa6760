import type { ReactNode } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { Section } from '../content/section';
import type { ChoiceFieldProps, OptionValue } from '../fields/choice-field';
import { FieldPair } from '../fields/field-pair';
import type { DateFieldProps, TimeFieldProps } from '../fields/moment-field-props';
import type { NumberFieldProps } from '../fields/number-field';
import type { PickerFieldProps } from '../fields/picker-field';
import type { SwitchFieldProps } from '../fields/switch-field';
import type { TextFieldProps } from '../fields/text-field';
import * as bound from '../form/bound-fields';
import type { AppForm } from '../form/use-app-form';
import { useFormField, type FieldBinding } from '../form/use-form-field';

interface PropsByType {
  text: TextFieldProps;
  number: NumberFieldProps;
  switch: SwitchFieldProps;
  choice: ChoiceFieldProps<OptionValue>;
  multiChoice: ChoiceFieldProps<OptionValue>;
  picker: PickerFieldProps<OptionValue>;
  multiPicker: PickerFieldProps<OptionValue>;
  date: DateFieldProps;
  time: TimeFieldProps;
}

export type StockFieldSpec<Values> = {
  [Type in keyof PropsByType]: { type: Type; name: Path<Values> } & bound.Unbound<
    PropsByType[Type]
  >;
}[keyof PropsByType];

interface CustomField<Values extends FieldValues, Name extends Path<Values>> {
  type: 'custom';
  name: Name;
  render(field: FieldBinding<PathValue<Values, Name>>, form: AppForm<Values>): ReactNode;
}

/** How a subject describes one part of its form. */
export type FieldSpec<Values extends FieldValues> =
  | StockFieldSpec<Values>
  | { [Name in Path<Values>]: CustomField<Values, Name> }[Path<Values>]
  | { type: 'pair'; name?: undefined; fields: readonly StockFieldSpec<Values>[] }
  | { type: 'section'; name?: undefined; title: string }
  | { type: 'content'; name?: undefined; content: ReactNode };

interface DescribedProps<Values extends FieldValues, Spec> {
  form: AppForm<Values>;
  spec: Spec;
}

function Custom<Values extends FieldValues>({
  form,
  spec,
}: DescribedProps<Values, CustomField<Values, Path<Values>>>): ReactNode {
  return spec.render(useFormField(form, spec.name), form);
}

function withoutType<Spec extends { type: string }>({ type, ...props }: Spec): Omit<Spec, 'type'> {
  return props;
}

function Stock<Values extends FieldValues>({
  form,
  spec,
}: DescribedProps<Values, StockFieldSpec<Values>>): ReactNode {
  switch (spec.type) {
    case 'text':
      return <bound.FormText form={form} {...withoutType(spec)} />;
    case 'number':
      return <bound.FormNumber form={form} {...withoutType(spec)} />;
    case 'switch':
      return <bound.FormSwitch form={form} {...withoutType(spec)} />;
    case 'choice':
      return <bound.FormChoice form={form} {...withoutType(spec)} />;
    case 'multiChoice':
      return <bound.FormMultiChoice form={form} {...withoutType(spec)} />;
    case 'picker':
      return <bound.FormPicker form={form} {...withoutType(spec)} />;
    case 'multiPicker':
      return <bound.FormMultiPicker form={form} {...withoutType(spec)} />;
    case 'date':
      return <bound.FormDate form={form} {...withoutType(spec)} />;
    case 'time':
      return <bound.FormTime form={form} {...withoutType(spec)} />;
  }
}

export function DescribedField<Values extends FieldValues>({
  form,
  spec,
}: DescribedProps<Values, FieldSpec<Values>>): ReactNode {
  switch (spec.type) {
    case 'section':
      return <Section title={spec.title} />;
    case 'content':
      return spec.content;
    case 'custom':
      return <Custom form={form} spec={spec} />;
    case 'pair':
      return (
        <FieldPair>
          {spec.fields.map((field) => (
            <Stock key={field.name} form={form} spec={field} />
          ))}
        </FieldPair>
      );
    default:
      return <Stock form={form} spec={spec} />;
  }
}
