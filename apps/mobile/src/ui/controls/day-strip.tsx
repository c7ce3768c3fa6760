import type { CalendarDate } from '@spotset/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { colors, radius, sizes, space } from '../tokens';

interface DayProps {
  date: CalendarDate;
  selected: boolean;
  isToday: boolean;
  mark: string | undefined;
  onChange: (date: CalendarDate) => void;
}

/** Seven cells share a phone's width, which leaves their text little room to grow. */
const CELL_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const Day = memo(function Day({ date, selected, isToday, mark, onChange }: DayProps) {
  const format = useFormat();
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={[format.date(date, 'long'), mark].filter(Boolean).join(', ')}
      onPress={() => onChange(date)}
      style={[styles.day, isToday && styles.today, selected && styles.selected]}
    >
      <Text variant="tab" color={selected ? 'inverse' : 'muted'} {...CELL_TEXT}>
        {format.date(date, 'weekdayShort')}
      </Text>
      <Text variant="row" color={selected ? 'inverse' : 'text'} tabular {...CELL_TEXT}>
        {Number(date.slice(-2))}
      </Text>
      {!!mark && (
        <View style={[styles.mark, { backgroundColor: colors[selected ? 'inverse' : 'accent'] }]} />
      )}
    </Pressable>
  );
});

interface DayStripProps {
  dates: readonly CalendarDate[];
  value: CalendarDate;
  today: CalendarDate;
  /** Days that get a dot, each with what it means for screen readers. */
  marks?: Readonly<Record<CalendarDate, string>>;
  onChange: (date: CalendarDate) => void;
}

export function DayStrip({ dates, value, today, marks, onChange }: DayStripProps): ReactElement {
  return (
    <View role="tablist" style={styles.strip}>
      {dates.map((date) => (
        <Day
          key={date}
          date={date}
          selected={date === value}
          isToday={date === today}
          mark={marks?.[date]}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xxs, marginHorizontal: -space.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.button,
    borderWidth: sizes.line,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.border },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  mark: {
    position: 'absolute',
    bottom: space.xs + space.xxs,
    width: space.xs,
    height: space.xs,
    borderRadius: radius.pill,
  },
});
