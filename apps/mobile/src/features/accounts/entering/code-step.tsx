import { codeSchema, newPasswordSchema } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  Button,
  FormSubmit,
  FormText,
  Screen,
  Stack,
  toast,
  useAction,
  useAppForm,
} from '../../../ui';
import { useT } from '../locales';
import { NewPasswordField } from './fields';

export interface CodeStepProps {
  title: string;
  message: string;
  submitLabel: string;
  /** Also asks for a password, under this label. */
  passwordLabel?: string;
  onSubmit: (values: { code: string; password: string }) => Promise<void>;
  onResend?: () => Promise<unknown>;
  onBack: () => void;
}

/** The second half of every way in that proves itself with six digits. */
export function CodeStep(props: CodeStepProps): ReactElement {
  const { title, message, submitLabel, passwordLabel, onSubmit, onResend, onBack } = props;
  const t = useT();
  const form = useAppForm({
    schema: z.object({
      code: codeSchema,
      password: passwordLabel ? newPasswordSchema : z.string(),
    }),
    defaults: { code: '', password: '' },
    guard: false,
    onSubmit,
  });
  const resend = useAction(async () => {
    await onResend?.();
    form.resetField('code');
    toast(t('code.resent'));
  });

  return (
    <Screen
      title={title}
      subtitle={message}
      back={onBack}
      gap="card"
      footer={<FormSubmit form={form} label={submitLabel} />}
    >
      <FormText
        form={form}
        name="code"
        kind="code"
        label={t('code.label')}
        autoFocus
        onSubmitEditing={passwordLabel ? () => form.setFocus('password') : form.submit}
      />
      {!!passwordLabel && <NewPasswordField form={form} name="password" label={passwordLabel} />}
      {onResend && (
        <Stack align="start">
          <Button kind="link" label={t('code.resend')} busy={resend.busy} onPress={resend.run} />
        </Stack>
      )}
    </Screen>
  );
}
