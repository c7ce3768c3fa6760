import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { report, useToday, useUser } from '../../../data';
import { qrDrawing } from '../../../ui';
import { mediaUrl } from '../../media/media-url';
import { usePartners } from '../offers/partner-calls';
import { linkOn, useCard } from './card-calls';

function MemberCardKeeper(): null {
  const { data: card, refetch } = useCard();
  const today = useToday();
  const partners = usePartners().data;
  const link = linkOn(card, today);
  useEffect(() => {
    if (link) qrDrawing(link);
  }, [link]);
  useEffect(() => void refetch({ cancelRefetch: false }), [today, refetch]);
  useEffect(() => {
    const logos = partners?.flatMap(({ logoUrl }) => mediaUrl(logoUrl) ?? []);
    if (logos?.length) Image.prefetch(logos, 'disk').catch(report);
  }, [partners]);
  return null;
}

/** Keeps a week of tokens, today's code and the partners ready before she opens the card. */
export function CardKeeper(): ReactNode {
  return useUser().role === 'member' && <MemberCardKeeper />;
}
