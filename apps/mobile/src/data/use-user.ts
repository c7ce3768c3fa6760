import { dateInZone, type CalendarDate } from '@spotset/core';
import type { User } from '@spotset/core/accounts';
import { useState } from 'react';
import { useNow } from './clock';
import { useSignIn } from './sign-in';

export function useOptionalUser(): User | null {
  return useSignIn((state) => state.signedIn?.user ?? null);
}

/** For signed-in screens. One that is still sliding away after a sign-out keeps its user. */
export function useUser(): User {
  const current = useOptionalUser();
  const [first] = useState(current);
  const user = current ?? first;
  if (!user) throw new Error('useUser is for signed-in screens.');
  return user;
}

/** Today on the club's calendar. */
export function useToday(): CalendarDate {
  return dateInZone(useNow(), useUser().clubTimeZone);
}
