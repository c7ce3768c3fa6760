import { useEffect, type ReactNode } from 'react';
import { useToday, useUser } from '../../../data';
import { usePartners } from '../offers/partners-api';
import { useCard } from './card-api';

function KeepTopped(): null {
  const { refetch } = useCard();
  const today = useToday();
  usePartners();
  useEffect(() => void refetch({ cancelRefetch: false }), [today, refetch]);
  return null;
}

/** Keeps a week of tokens and the partners on the phone, whether or not she opens the card. */
export function CardKeeper(): ReactNode {
  return useUser().role === 'member' && <KeepTopped />;
}
