import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet } from '../overlays/sheet';
import { FormSubmit } from './bound-fields';
import type { AppForm } from './use-app-form';

interface FormSheetProps<Values extends FieldValues> {
  form: AppForm<Values>;
  title: string;
  submitLabel?: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it closes on typed text. Mount it to show it. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactElement {
  const { form, title, submitLabel, danger, onClose, children } = props;
  return (
    <Sheet
      title={title}
      onClose={() => void form.mayClose().then((may) => may && onClose())}
      footer={<FormSubmit form={form} label={submitLabel} kind={danger ? 'danger' : 'primary'} />}
    >
      {children}
    </Sheet>
  );
}
