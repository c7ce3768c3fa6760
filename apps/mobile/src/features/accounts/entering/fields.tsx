import { PASSWORD_MIN_LENGTH } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { FormText, type AppForm } from '../../../ui';
import { useT } from '../locales';

interface FieldProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: Path<NoInfer<Values>>;
  /** The field that Enter leads to. Without one, Enter sends the form. */
  next?: Path<NoInfer<Values>>;
}

function inOrder<Values extends FieldValues>({
  form,
  name,
  next,
}: FieldProps<Values>): FieldProps<Values> & {
  enterKeyHint: 'next' | 'go';
  onSubmitEditing: () => void;
} {
  return next
    ? { form, name, enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(next) }
    : { form, name, enterKeyHint: 'go', onSubmitEditing: form.submit };
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const t = useT();
  return <FormText {...inOrder(props)} kind="email" label={t('email')} />;
}

export function MemberNoField<Values extends FieldValues>(
  props: FieldProps<Values> & { hint: string },
): ReactElement {
  const t = useT();
  return <FormText {...inOrder(props)} kind="reference" label={t('memberNo')} hint={props.hint} />;
}

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string; optional?: boolean },
): ReactElement {
  const { label, optional } = props;
  const t = useT();
  return (
    <FormText
      {...inOrder(props)}
      kind="newPassword"
      label={label}
      hint={t(optional ? 'password.optionalRule' : 'password.rule', { min: PASSWORD_MIN_LENGTH })}
      optional={optional}
    />
  );
}
