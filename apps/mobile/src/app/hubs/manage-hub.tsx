import type { ReactElement, ReactNode } from 'react';
import { Slot, useSlot } from '../../shell';
import { Screen, Section } from '../../ui';
import { useT } from '../locales';

const groups = ['manageClasses', 'managePeople', 'manageTraining', 'manageClub'] as const;

function Group({ name }: { name: (typeof groups)[number] }): ReactNode {
  const t = useT();
  return (
    useSlot(name).length > 0 && (
      <Section title={t(`groups.${name}`)} gap="none">
        <Slot name={name} />
      </Section>
    )
  );
}

export function ManageHub(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('tabs.Manage')} actions={<Slot name="headerButtons" />} gap="none" wide>
      {groups.map((name) => (
        <Group key={name} name={name} />
      ))}
    </Screen>
  );
}
