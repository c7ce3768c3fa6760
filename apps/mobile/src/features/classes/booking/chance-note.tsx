import type { Chance } from '@spotset/core/classes';
import type { ReactNode } from 'react';
import { Beads, Stack, Text } from '../../../ui';
import { useT } from '../locales';

interface ChanceNoteProps {
  chance: Chance | null;
  centred?: boolean;
}

/** How often this rank got a place, with a bead for each time. */
export function ChanceNote({ chance, centred }: ChanceNoteProps): ReactNode {
  const t = useT();
  if (!chance) return null;
  return (
    <Stack gap="sm" align={centred ? 'center' : 'start'}>
      <Beads size="sm" done={chance.gotIn} target={chance.times} label={t('chance.title')} />
      <Text variant="caption" color="secondary" align={centred ? 'center' : 'left'}>
        {t('chance.history', { ...chance })}
      </Text>
    </Stack>
  );
}
