import { useFocusEffect } from '@react-navigation/native';
import { readCardToken } from '@spotset/core/card';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { onStrayTyping } from '../../../device/stray-typing';
import {
  Button,
  Empty,
  Inline,
  QrScanner,
  Screen,
  SearchField,
  Stack,
  useDebounced,
  useIsWide,
} from '../../../ui';
import { useT } from '../locales';
import type { Visitor } from './desk-calls';
import { MemberMatches } from './member-matches';
import { VisitorPanel } from './visitor-panel';

/** One field takes both a typed name and what a keyboard-style scanner types. */
export function DeskScreen(): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState<{ visitor?: Visitor; visit: number }>({ visit: 0 });
  const settled = useDebounced(typed).trim();
  const isScan = readCardToken(settled) !== null;

  const show = useCallback((visitor?: Visitor) => {
    setTyped('');
    setShown(({ visit }) => ({ visitor, visit: visit + 1 }));
  }, []);
  // Some scanners send no Enter after the code.
  useEffect(() => {
    if (isScan) show({ scanned: settled });
  }, [isScan, settled, show]);
  useFocusEffect(useCallback(() => onStrayTyping(() => field.current?.focus()), []));

  const matches = typed !== '' && settled !== '' && !isScan && (
    <MemberMatches
      typed={settled}
      onPick={(userId) => {
        field.current?.blur();
        show({ userId });
      }}
    />
  );
  const camera = (
    <QrScanner
      hint={t('desk.readyHint')}
      fallback={t('desk.noCameraHint')}
      onScan={(scanned) => show({ scanned })}
    />
  );
  const visitor = shown.visitor && <VisitorPanel visitor={shown.visitor} visit={shown.visit} />;

  return (
    <Screen
      compact
      wide
      title={t('desk.title')}
      sticky={
        <SearchField
          ref={field}
          label={t('desk.search')}
          autoFocus={wide}
          submitBehavior="submit"
          value={typed}
          onChange={setTyped}
          onSubmitEditing={({ nativeEvent: { text } }) => {
            if (readCardToken(text)) show({ scanned: text });
          }}
        />
      }
      footer={
        visitor && (
          <Button
            kind="secondary"
            icon="scan-outline"
            label={t('desk.next')}
            onPress={() => show()}
          />
        )
      }
    >
      {wide ? (
        <Inline gap="section" align="start">
          <Stack grow>{matches || camera}</Stack>
          <Stack grow>{visitor ?? <Empty icon="scan-outline" title={t('desk.ready')} />}</Stack>
        </Inline>
      ) : (
        matches || visitor || camera
      )}
    </Screen>
  );
}
