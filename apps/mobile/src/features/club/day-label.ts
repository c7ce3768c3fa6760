import type { Format } from '../../i18n';

/** French and Spanish write a weekday in lower case, but not where it stands alone. */
export function dayLabel(format: Format, weekday: number): string {
  const name = format.weekday(weekday);
  return name.charAt(0).toUpperCase() + name.slice(1);
}
