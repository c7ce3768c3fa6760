import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { report, useToday, useUser } from '../../../data';
import { mediaUrl } from '../../media/media-url';
import { usePartners } from '../offers/partners-api';
import { useCard } from './card-api';

function MemberCardKeeper(): null {
  const { refetch } = useCard();
  const today = useToday();
  const partners = usePartners().data;
  useEffect(() => void refetch({ cancelRefetch: false }), [today, refetch]);
  useEffect(() => {
    const logos = partners?.flatMap(({ logoUrl }) => mediaUrl(logoUrl) ?? []);
    if (logos?.length) Image.prefetch(logos, 'disk').catch(report);
  }, [partners]);
  return null;
}

/** Keeps a week of tokens and the partners on the phone, whether or not she opens the card. */
export function CardKeeper(): ReactNode {
  return useUser().role === 'member' && <MemberCardKeeper />;
}
