import type { Role } from '@spotset/core/accounts';
import type { Thread, ThreadContext } from '@spotset/core/contact';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useUser } from '../../../data';
import { navigate } from '../../../shell';
import { Button, colors, sizes, space, Stack, Text, useColumn } from '../../../ui';
import { ContextCard } from '../context-card';
import { useT } from '../locales';
import { useThread } from '../thread-calls';
import { toLines, type Line } from './lines';
import { MessageLine } from './message-line';
import { useUnsent } from './outbox';
import { UnsentLine } from './unsent-line';
import { useMarkSeen } from './use-mark-seen';

/** A longer subject may be cut short in the top bar. */
const LONGEST_WHOLE_TITLE = 28;

function openerOf(context: ThreadContext, role: Role): (() => void) | undefined {
  if (context.type === 'card') return undefined;
  if (context.type === 'machine') return () => navigate('Machine', { id: context.machineId });
  return () => navigate(role === 'member' ? 'ClassDetail' : 'Roster', { id: context.sessionId });
}

function Beginning({ thread: { subject, context } }: { thread: Thread }): ReactElement {
  const { role } = useUser();
  const { fontScale } = useWindowDimensions();
  return (
    <Stack style={styles.end}>
      {subject.length * fontScale > LONGEST_WHOLE_TITLE && (
        <Text variant="bodyStrong" color="secondary" align="center">
          {subject}
        </Text>
      )}
      {context && <ContextCard context={context} onPress={openerOf(context, role)} />}
    </Stack>
  );
}

/** A thread's bubbles, with the children under the last. It is inverted, so it opens at its end. */
export function Conversation({
  thread,
  children,
}: {
  thread: Thread;
  children?: ReactNode;
}): ReactElement {
  const t = useT();
  const { clubTimeZone } = useUser();
  const pages = useThread(thread.id);
  const unsent = useUnsent(thread);
  const list = useRef<FlatList<Line>>(null);
  const lines = useMemo(
    () => toLines(thread.messages, clubTimeZone).reverse(),
    [thread.messages, clubTimeZone],
  );
  useMarkSeen(thread);

  const justWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const readEarlier = (): unknown => pages.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label={thread.subject}
      tabIndex={0}
      data={lines}
      extraData={thread.seenUpTo}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <MessageLine {...item} seen={item.message.number <= thread.seenUpTo} />
      )}
      ListHeaderComponent={
        <Stack style={styles.end}>
          {unsent.map((message) => (
            <UnsentLine key={message.id} threadId={thread.id} unsent={message} />
          ))}
          {children}
        </Stack>
      }
      ListFooterComponent={
        pages.hasNextPage ? (
          <Button
            kind="quiet"
            label={t('thread.earlier')}
            busy={pages.isFetchingNextPage}
            onPress={readEarlier}
          />
        ) : (
          <Beginning thread={thread} />
        )
      }
      onEndReached={() => pages.hasNextPage && !pages.isFetchNextPageError && readEarlier()}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[useColumn(), styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // Upside down, as the list is: this line runs under the top bar.
  list: { marginTop: space.xs, borderBottomWidth: sizes.line, borderColor: colors.hairline },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: space.sm },
  end: { paddingBottom: space.md },
});
