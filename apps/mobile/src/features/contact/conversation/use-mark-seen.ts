import { useIsFocused } from '@react-navigation/native';
import type { Thread } from '@spotset/core/contact';
import { useEffect } from 'react';
import { api, useInFront, useOnline } from '../../../data';
import { quietly } from '../../notices/quietly';
import { refreshThread } from '../thread-calls';

/** Tells the other side how far she has read, but only while she is really looking. */
export function useMarkSeen({ id, unread, messages }: Thread): void {
  const [focused, inFront, online] = [useIsFocused(), useInFront(), useOnline()];
  const messageId = messages.filter(({ note }) => !note).at(-1)?.id;
  const due = unread && focused && inFront;
  useEffect(() => {
    if (due)
      quietly(api.post(`/threads/${id}/seen`, { messageId }).then(() => refreshThread({ id })));
  }, [id, messageId, due, online]);
}
