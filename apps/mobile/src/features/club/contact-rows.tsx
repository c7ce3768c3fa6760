import { dialledNumber } from '@spotset/core/club';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { follow } from '../../device/follow';
import { openInMaps } from '../../device/maps';
import { Row, Section, toast } from '../../ui';
import { useT } from './locales';

const ways = [
  { field: 'address', icon: 'location-outline', open: openInMaps },
  {
    field: 'phone',
    icon: 'call-outline',
    open: (phone: string) => follow(`tel:${dialledNumber(phone)}`),
  },
  { field: 'email', icon: 'mail-outline', open: (email: string) => follow(`mailto:${email}`) },
  { field: 'website', icon: 'globe-outline', open: follow },
] as const;
type Way = (typeof ways)[number];

interface ContactRowsProps {
  title: string;
  details: Partial<Record<Way['field'], string>>;
}

/** The ways to reach the club or a partner. Each opens the device's own app, or else is copied. */
export function ContactRows({ title, details }: ContactRowsProps): ReactNode {
  const t = useT();
  const openOrCopy = async (open: Way['open'], value: string): Promise<void> => {
    const line = value.replace(/\s*\n\s*/g, ', ');
    if (await open(line)) return;
    if (await setStringAsync(line)) toast(t('copied'));
    else toast(t('noApp'), { tone: 'bad' });
  };

  const rows = ways.flatMap(({ field, icon, open }) => {
    const value = details[field];
    if (!value) return [];
    return (
      <Row
        key={field}
        icon={icon}
        title={value.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
        subtitle={t(`fields.${field}`)}
        onPress={() => openOrCopy(open, value)}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <Section title={title} gap="none">
      {rows}
    </Section>
  );
}
