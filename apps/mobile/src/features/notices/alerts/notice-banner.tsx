import type { Announcement, NoticeKind } from '@spotset/core/notices';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigate, openLink } from '../../../shell';
import {
  Button,
  colors,
  IconButton,
  Inline,
  motion,
  Pressable,
  radius,
  sizes,
  space,
} from '../../../ui';
import { markAs } from '../inbox/inbox';
import { giveUpLink, tapLink } from '../inbox/subject-link';
import { useT } from '../locales';
import { NoticeSummary } from '../notice-summary';
import { clearBanners, useBanners } from './banners';
import { useOpenRecord } from './use-open-record';

/** The phone may be lying on a bench, so these count as seen only once she touches them. */
const mustBeTouched: readonly NoticeKind[] = ['promotion', 'moved', 'closure', 'booking'];

function Shown({ item, more }: { item: Announcement; more: number }): ReactNode {
  const t = useT();
  const { top } = useSafeAreaInsets();
  const giveUp = giveUpLink(item);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(item.title);
    if (!mustBeTouched.includes(item.kind)) markAs('seen', [item]);
    const timer = setTimeout(clearBanners, 2 * motion.toastMs);
    return () => clearTimeout(timer);
  }, [item]);

  const open = (link: string): void => {
    clearBanners();
    markAs('read', [item]);
    openLink(link);
  };
  const dismiss = (): void => {
    clearBanners();
    markAs('seen', [item]);
  };
  const showAll = (): void => {
    clearBanners();
    navigate('Inbox');
  };

  return (
    <View style={[styles.stage, { top: top + space.sm }]}>
      <View role="alert" aria-label={t('banner.label')} style={styles.banner}>
        <Inline align="start" gap="none">
          <Pressable onPress={() => open(tapLink(item))} style={styles.summary}>
            <NoticeSummary {...item} lines={3} />
          </Pressable>
          <IconButton icon="close" kind="quiet" label={t('banner.dismiss')} onPress={dismiss} />
        </Inline>
        {(giveUp !== null || more > 0) && (
          <Inline wrap style={styles.actions}>
            {giveUp !== null && (
              <Button small kind="danger" label={t('giveUp.action')} onPress={() => open(giveUp)} />
            )}
            {more > 0 && (
              <Button
                small
                kind="secondary"
                label={t('banner.more', { count: more })}
                onPress={showAll}
              />
            )}
          </Inline>
        )}
      </View>
    </View>
  );
}

function notOpen(items: Announcement[], openRecord: string | undefined): Announcement[] {
  return items.filter(({ id, threadId }) => id !== openRecord && threadId !== openRecord);
}

export function NoticeBanner(): ReactNode {
  const items = useBanners((state) => state.items);
  const openRecord = useOpenRecord();
  const unseen = notOpen(items, openRecord);
  const someAreOpen = unseen.length < items.length;

  useEffect(() => {
    if (someAreOpen) useBanners.setState((state) => ({ items: notOpen(state.items, openRecord) }));
  }, [someAreOpen, openRecord]);

  // News of her classes is never hidden behind other news.
  const item = unseen.filter(({ kind }) => mustBeTouched.includes(kind)).at(-1) ?? unseen.at(-1);
  return item ? <Shown item={item} more={unseen.length - 1} /> : null;
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surface3,
  },
  summary: { flex: 1, paddingVertical: space.lg, paddingLeft: space.lg },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
