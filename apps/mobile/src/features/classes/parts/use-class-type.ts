import type { ClassType } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { classTypesQuery } from '../queries';

/** From the cache, which `KeepClassesCached` keeps current. */
export function useClassType(id: string): ClassType | undefined {
  const { data } = useQuery({ ...classTypesQuery, refetchOnMount: false });
  return data?.find((type) => type.id === id);
}
