import { useQuery } from '@tanstack/react-query';
import { memo, useMemo, useState } from 'react';
import { z } from 'zod';
import { defineStored } from '../../../data';
import { Chip, ChipRow, toggled } from '../../../ui';
import { useT } from '../locales';
import { classTypesQuery } from '../queries';

const storedFilter = defineStored('classes.filter', z.array(z.string()), []);

export function clearClassFilter(): void {
  storedFilter.clear();
}

/** The ids of the class types that she chose and that still exist. None means all. */
export function useClassFilter(): string[] {
  const stored = storedFilter.useValue();
  const types = useQuery(classTypesQuery).data;
  return useMemo(
    () => stored.filter((id) => types?.some((type) => type.id === id)),
    [stored, types],
  );
}

export const ClassFilter = memo(function ClassFilter() {
  const t = useT();
  const types = useQuery(classTypesQuery).data ?? [];
  const chosen = useClassFilter();
  // A remembered choice comes first, where she can see it. Chips never move under her finger.
  const [remembered] = useState(() => storedFilter.get());
  const rank = ({ id }: { id: string }): number => (remembered.includes(id) ? 0 : 1);
  if (types.length < 2) return null;
  return (
    <ChipRow label={t('timetable.filter')}>
      <Chip label={t('timetable.all')} selected={chosen.length === 0} onPress={clearClassFilter} />
      {[...types]
        .sort((one, other) => rank(one) - rank(other))
        .map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={chosen.includes(id)}
            onPress={() => storedFilter.set(toggled(chosen, id))}
          />
        ))}
    </ChipRow>
  );
});
