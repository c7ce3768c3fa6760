import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '../base/icon';
import { Stack } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { Button } from '../controls/button';
import { useT } from '../locales';
import { Sheet } from '../overlays/sheet';
import { Empty } from '../states/empty';
import { NoData } from '../states/query-state';
import { colors, sizes, space } from '../tokens';
import type { Option, OptionValue } from './choice-field';
import { SearchField } from './text-field';
import { useOptionSearch, type OptionSource } from './use-option-search';

const MOST_WITHOUT_SEARCH = 7;

interface PickerSheetProps<Value extends OptionValue> extends OptionSource<Value> {
  title: string;
  picked?: readonly Value[];
  multiple?: boolean;
  onPick: (option: Option<Value>) => void;
  onClose: () => void;
}

/** A list to pick from, with a search when it is long. Mount it to show it. */
export function PickerSheet<Value extends OptionValue>(
  props: PickerSheetProps<Value>,
): ReactElement {
  const { title, picked = [], multiple, onPick, onClose } = props;
  const t = useT();
  const [typed, setTyped] = useState('');
  const found = useOptionSearch(props, typed);
  const long = !!props.search || (props.options?.length ?? 0) > MOST_WITHOUT_SEARCH;

  const optionRow = (option: Option<Value>): ReactElement => {
    const checked = picked.includes(option.value);
    return (
      <Pressable
        key={option.value}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={checked}
        onPress={() => onPick(option)}
        style={styles.option}
      >
        {option.icon && <Icon name={option.icon} color="secondary" />}
        <Stack gap="none" grow>
          <Text variant="row">{option.label}</Text>
          {!!option.detail && <Text color="muted">{option.detail}</Text>}
        </Stack>
        {checked && <Icon name="checkmark-circle" color="accent" />}
        {!checked && multiple && <Icon name="ellipse-outline" color="muted" />}
      </Pressable>
    );
  };
  const nothing = found.data ? (
    <Empty
      icon="search"
      title={t('noMatch.title')}
      message={typed ? t('noMatch.message') : t('noOptions')}
    />
  ) : (
    <NoData query={found} />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={!long}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      {long ? (
        <>
          <SearchField value={typed} onChange={setTyped} autoFocus={!!props.search} />
          <FlatList
            data={found.data}
            keyExtractor={({ value }) => String(value)}
            renderItem={({ item }) => optionRow(item)}
            ListEmptyComponent={nothing}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <View>{found.data?.length ? found.data.map(optionRow) : nothing}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: sizes.line,
    borderColor: colors.hairline,
  },
});
