import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, useIsWide } from '../base/layout';
import { Text } from '../base/text';
import { confirmDiscard, UnsavedForms } from '../form/use-unsaved-guard';
import { useT } from '../locales';
import { colors, sizes } from '../tokens';
import { PaneContext } from './use-close';

export interface SplitState<Choice> {
  wide: boolean;
  /** What the detail pane shows. Null in a narrow window. */
  selected: Choice | null;
  open: (choice: Choice) => void;
  close: () => void;
  unsaved: Set<string>;
}

/** `navigate` opens a choice on a screen of its own, in a window too narrow for two panes. */
export function useSplit<Choice>(navigate: (choice: Choice) => unknown): SplitState<Choice> {
  const [selected, setSelected] = useState<Choice | null>(null);
  const [unsaved] = useState(() => new Set<string>());
  // Turning a tablet upright must not take a half-filled form away.
  const wide = useIsWide() || unsaved.size > 0;
  const select = async (choice: Choice): Promise<void> => {
    if (choice === selected) return;
    if (unsaved.size === 0 || (await confirmDiscard())) setSelected(choice);
  };
  return {
    wide,
    selected: wide ? selected : null,
    open: (choice) => void (wide ? select(choice) : navigate(choice)),
    close: () => {
      unsaved.clear();
      setSelected(null);
    },
    unsaved,
  };
}

interface SplitProps<Choice> {
  split: SplitState<Choice>;
  /** Returns a `Screen`. Give it a `key`, so that each choice starts afresh. */
  detail: (choice: Choice) => ReactNode;
  /** The list's screen. */
  children: ReactNode;
}

/** List and detail side by side in a wide window, and the list alone in a narrow one. */
export function Split<Choice>({ split, detail, children }: SplitProps<Choice>): ReactElement {
  const t = useT();
  const { wide, selected, close, unsaved } = split;
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : styles.fill}>
        <PaneContext value={{ side: 'list', close }}>{children}</PaneContext>
      </View>
      {wide && (
        <View style={styles.fill}>
          <PaneContext value={{ side: 'detail', close }}>
            <UnsavedForms value={unsaved}>
              {(selected !== null && detail(selected)) || (
                <Stack role="complementary" grow justify="center" padding="section">
                  <Text color="muted" align="center">
                    {t('nothingOpen')}
                  </Text>
                </Stack>
              )}
            </UnsavedForms>
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: { width: sizes.listPane, borderRightWidth: sizes.line, borderColor: colors.hairline },
  fill: { flex: 1 },
});
