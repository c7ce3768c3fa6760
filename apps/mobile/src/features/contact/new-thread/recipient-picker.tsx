import { fullName } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { PickerSheet, type Option } from '../../../ui';
import { searchMembers } from '../../members/membership-calls';
import { useT } from '../locales';
import type { Occasion } from './new-thread-draft';

async function membersWithAccounts(typed: string): Promise<Option<string>[]> {
  return (await searchMembers(typed, 'claimed')).flatMap(({ userId, ...member }) =>
    userId ? { value: userId, label: fullName(member), detail: member.memberNo } : [],
  );
}

interface RecipientPickerProps {
  onPick: (occasion: Occasion) => void;
  onClose: () => void;
}

export function RecipientPicker({ onPick, onClose }: RecipientPickerProps): ReactElement {
  const t = useT();
  return (
    <PickerSheet
      title={t('desk.write')}
      search={membersWithAccounts}
      onPick={({ value, label }) => onPick({ userId: value, name: label })}
      onClose={onClose}
    />
  );
}
