import { dialledNumber } from '@spotset/core/club';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { mapLink } from '../../device/maps';
import { Row, Section, toast } from '../../ui';
import { useT } from './locales';

const ways = [
  {
    field: 'address',
    icon: 'location-outline',
    link: (address: string) => mapLink(address.replace(/\s*\n\s*/g, ', ')),
  },
  { field: 'phone', icon: 'call-outline', link: (phone: string) => `tel:${dialledNumber(phone)}` },
  { field: 'email', icon: 'mail-outline', link: (email: string) => `mailto:${email}` },
  { field: 'website', icon: 'globe-outline', link: (website: string) => website },
] as const;

interface ContactRowsProps {
  title: string;
  details: Partial<Record<(typeof ways)[number]['field'], string>>;
}

/** The ways to reach the club or a partner. Each opens the device's own app for it. */
export function ContactRows({ title, details }: ContactRowsProps): ReactNode {
  const t = useT();
  const open = (link: string): unknown =>
    Linking.openURL(link).catch(() => toast(t('noApp'), { tone: 'bad' }));

  const rows = ways.flatMap(({ field, icon, link }) => {
    const value = details[field];
    if (!value) return [];
    return (
      <Row
        key={field}
        icon={icon}
        title={value.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
        subtitle={t(`fields.${field}`)}
        onPress={() => open(link(value))}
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
