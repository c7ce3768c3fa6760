import { getCalendars, getLocales } from 'expo-localization';
import { openDeviceMemory, recall } from '../data/device-memory';
import { secureStorage } from '../device/secure-storage';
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

/** For a start that is held up before it has read which language she chose. */
export async function recallLanguage(): Promise<void> {
  await openDeviceMemory(secureStorage);
  followDeviceRegion();
}
