import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, type SpaceName } from '../tokens';
import { useColumn } from './column';
import { ScreenFrame, type FrameProps } from './screen-frame';
import { useOnChange } from './use-on-change';
import { useRefreshControl } from './use-refresh-control';

interface ScrollProps {
  /** Turns on pull to refresh. Return the promise. */
  onRefresh?: () => unknown;
  /** Between the children. */
  gap?: SpaceName;
  /** Scrolls back to the top whenever this changes. */
  topKey?: string;
  children?: ReactNode;
}

/** The scrolling body of a screen. */
export function Scroll({ onRefresh, gap = 'md', topKey, children }: ScrollProps): ReactElement {
  const view = useRef<ScrollView>(null);
  useOnChange(topKey, () => view.current?.scrollTo({ y: 0, animated: false }));
  return (
    <ScrollView
      ref={view}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useColumn(), styles.content, { gap: space[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

interface ScreenProps extends FrameProps, ScrollProps {
  /** A picture or video over the title. */
  hero?: ReactNode;
  /** False gives the children the whole body, edge to edge: a `List`, a `Scroll`, a camera. */
  scroll?: boolean;
}

export function Screen({
  hero,
  scroll = true,
  onRefresh,
  gap,
  topKey,
  children,
  ...frame
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...frame} scrolls={scroll}>
      {(title) =>
        scroll ? (
          <Scroll onRefresh={onRefresh} gap={gap} topKey={topKey}>
            {hero}
            {title}
            {children}
          </Scroll>
        ) : (
          children
        )
      }
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.sm, paddingBottom: space.section },
});
