import { currentUser, report } from '../data';
import { installedFeatures } from '../shell/registry';

/** A card that came late would move the others under her finger, and hold up the tabs. */
export async function readForHome(): Promise<void> {
  const user = currentUser();
  if (user?.role !== 'member') return;
  const reads = installedFeatures().map(async (feature) => feature.readForHome?.(user.id));
  await Promise.all(reads).catch(report);
}
