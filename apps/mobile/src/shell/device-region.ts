import { getCalendars, getLocales } from 'expo-localization';
import { recall } from '../data/device-memory';
import { deviceLanguage, setLanguage, setRegion } from '../i18n';

/** Takes over the device's time zone and clock, and its language unless she has chosen one. */
export function followDeviceRegion(): void {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  setRegion({
    deviceLocales: getLocales().map(({ languageTag }) => languageTag),
    deviceTimeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock,
  });
  setLanguage(recall().language ?? deviceLanguage());
}
