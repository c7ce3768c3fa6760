import type { QueryLike } from '../../ui';
import { useExercises } from '../library/use-exercises';

/** Holds back a record that names exercises until a new phone has had one try at the library. */
export function useOnceNamed<Data>(query: QueryLike<Data>): QueryLike<Data> {
  return useExercises().query.isFetched ? query : { ...query, data: undefined };
}
