import { mayRemoveReferral, rewardSchema, type Referral } from '@spotset/core/referrals';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../../i18n';
import {
  Button,
  Chip,
  ChipRow,
  confirm,
  FormSheet,
  FormText,
  Row,
  Rows,
  Sheet,
  toast,
  useAction,
  useAppForm,
} from '../../../ui';
import { useT } from '../locales';
import { advanceReferral, removeReferral } from '../referral-calls';
import { useRules } from '../rule-calls';

interface ReferralSheetProps {
  referral: Referral;
  onClose: () => void;
}

function Details(props: ReferralSheetProps & { children?: ReactNode }): ReactElement {
  const { id, status, referrerName, createdAt, rewardLabel } = props.referral;
  const t = useT();
  const format = useFormat();
  const removal = useAction(async () => {
    const question = { title: t('admin.removeTitle'), message: t('admin.removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('admin.remove'), danger: true }))) return;
    await removeReferral(id);
    props.onClose();
  });
  return (
    <>
      <Rows>
        <Row
          icon="person-outline"
          title={t('admin.by', { name: referrerName ?? t('formerMember') })}
          subtitle={format.date(createdAt)}
        />
        {!!rewardLabel && <Row icon="gift-outline" title={rewardLabel} subtitle={t('reward')} />}
      </Rows>
      {props.children}
      {mayRemoveReferral(status) && (
        <Button kind="quiet" label={t('admin.remove')} busy={removal.busy} onPress={removal.run} />
      )}
    </>
  );
}

function RewardSheet({ title, ...props }: ReferralSheetProps & { title: string }): ReactElement {
  const t = useT();
  const offered = new Set(useRules().data?.map(({ rewardLabel }) => rewardLabel));
  const form = useAppForm({
    schema: rewardSchema,
    defaults: { rewardLabel: '' },
    onSubmit: async ({ rewardLabel }) => {
      await advanceReferral(props.referral.id, { status: 'rewarded', rewardLabel });
      props.onClose();
      toast(t('admin.rewarded'));
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel={t('admin.reward')} onClose={props.onClose}>
      <Details {...props}>
        <FormText form={form} name="rewardLabel" label={t('reward')} />
        <ChipRow wrap label={t('rules.title')}>
          {[...offered].map((label) => (
            <Chip
              key={label}
              label={label}
              onPress={() => form.setValue('rewardLabel', label, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </Details>
    </FormSheet>
  );
}

/** A referral with its next step. Mount it to show it. */
export function ReferralSheet(props: ReferralSheetProps): ReactElement {
  const { referral, onClose } = props;
  const t = useT();
  const title = referral.refereeName ?? t('formerMember');
  const confirmation = useAction(async () => {
    await advanceReferral(referral.id, { status: 'confirmed' });
    onClose();
    toast(t('admin.confirmed'));
  });

  if (referral.status === 'confirmed') return <RewardSheet {...props} title={title} />;
  const footer = referral.status === 'pending' && (
    <Button label={t('admin.confirm')} busy={confirmation.busy} onPress={confirmation.run} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Details {...props} />
    </Sheet>
  );
}
