import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Pressable, radius, sizes, space, Text, tones } from '../../../ui';
import { useT } from '../locales';

interface SetLineProps {
  /** Null for a warm-up. */
  setNo: number | null;
  text: string;
  isRecord?: boolean;
  /** Without it, the set is still to be done. */
  onEdit?: () => void;
}

export function SetLine({ setNo, text, isRecord, onEdit }: SetLineProps): ReactElement {
  const t = useT();
  const tone = tones[!onEdit ? 'neutral' : setNo === null ? 'wait' : 'accent'];
  const content = (
    <>
      <View style={[styles.number, { backgroundColor: tone.tint }]}>
        <Text variant="captionStrong" color={tone.color} tabular>
          {setNo ?? t('set.warmUpLetter')}
        </Text>
      </View>
      <Text variant={onEdit ? 'row' : 'body'} color={onEdit ? 'text' : 'muted'} tabular grow>
        {text}
      </Text>
      {isRecord && <Badge tone="wait" icon="trophy" label={t('records.badge')} />}
    </>
  );
  if (!onEdit) return <View style={styles.line}>{content}</View>;
  const label = setNo === null ? t('set.editWarmUp', { text }) : t('set.edit', { setNo, text });
  return (
    <Pressable aria-label={label} onPress={onEdit} style={styles.line}>
      {content}
      <Icon name="create-outline" size="sm" color="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: {
    minWidth: sizes.icon.lg,
    minHeight: sizes.icon.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
