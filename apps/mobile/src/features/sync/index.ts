import { database } from '../../data';
import { countUnsent, forgetSynced, KeepSynced, ownStore, recordTables } from '../../data/sync';
import type { Feature } from '../../shell';
import { t, texts } from './locales';

async function unsentWarning(): Promise<string | null> {
  const count = await countUnsent(ownStore());
  return count > 0 ? t('unsent', { count }) : null;
}

export const sync: Feature = {
  texts,
  tables: [recordTables],
  mounted: [KeepSynced],
  signOut: {
    warning: unsentWarning,
    after: (accountId, cause) => cause === 'asked' && forgetSynced({ database, accountId }),
  },
};
