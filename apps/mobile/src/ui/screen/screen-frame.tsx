import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { useBroughtByTap } from '../controls/last-tap';
import { useT } from '../locales';
import { colors, sizes, space } from '../tokens';
import { useColumn, WideContext } from './column';
import { ScreenTitle, type TitleProps } from './screen-title';
import { PaneContext } from './use-close';

export interface FrameProps extends TitleProps {
  /** Shown by itself on a pushed screen. Give `false` to hide it, or what it should do instead. */
  back?: false | (() => void);
  /** Icon buttons or a small button, at the top right. */
  actions?: ReactNode;
  /** A small title in the top bar, for screens that need their height. */
  compact?: boolean;
  /** A smaller title over the content, where the top bar has no room for it. */
  crowded?: boolean;
  /** Stays under the title while the content scrolls: tabs, a search, a day strip. */
  sticky?: ReactNode;
  /** The action bar, pinned at the bottom and over the keyboard. */
  footer?: ReactNode;
  /** For staff: a wider column in a wide window. */
  wide?: boolean;
}

interface ScreenFrameProps extends FrameProps {
  /** Whether the content can take the title in and scroll it away. */
  scrolls: boolean;
  children: (title: ReactNode) => ReactNode;
}

function useGoBack(): (() => void) | false {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const state = navigation?.getState();
  const pushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return pushed && use(PaneContext)?.side !== 'detail' && (() => navigation?.goBack());
}

function Column({ style, children }: ViewProps): ReactElement {
  return <View style={[useColumn(), style]}>{children}</View>;
}

/** All that surrounds a screen's content: safe areas, top bar, action bar and keyboard. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { title, eyebrow, subtitle, actions, compact, sticky, footer, wide = false } = props;
  const t = useT();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const back = props.back ?? goBack;
  const overTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isDetailPane = use(PaneContext)?.side === 'detail';
  // Signing in or out puts a first screen under the finger, with no transition.
  const untouchable = useBroughtByTap() && !goBack && !isDetailPane;
  const words = { title, eyebrow, subtitle };
  const titleInBar = compact || !!sticky || !props.scrolls || (!back && !!actions);
  const smallTitle = compact || !!back;
  const safeArea = {
    paddingTop: insets.top + space.sm,
    paddingBottom: overTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <WideContext value={wide}>
      <View
        role={isDetailPane ? 'region' : 'main'}
        aria-label={isDetailPane ? title : undefined}
        style={[styles.screen, safeArea, untouchable && styles.untouchable]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {(back || titleInBar) && (
            <Column style={styles.bar}>
              {back && <IconButton icon="chevron-back" label={t('back')} onPress={back} />}
              <View style={[styles.fill, titleInBar && styles.barTitle, back && styles.afterBack]}>
                {titleInBar && (
                  <ScreenTitle
                    {...words}
                    compact={smallTitle}
                    crowded={!!actions}
                    lines={smallTitle ? 2 : undefined}
                  />
                )}
              </View>
              {actions}
            </Column>
          )}
          {!!sticky && <Column style={styles.sticky}>{sticky}</Column>}
          <View style={styles.fill}>
            {props.children(
              titleInBar ? null : (
                <View style={styles.overContent}>
                  <ScreenTitle {...words} compact={props.crowded} />
                </View>
              ),
            )}
          </View>
          {!!footer && (
            <View style={styles.rule}>
              <Column style={styles.footer}>{footer}</Column>
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
    </WideContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  untouchable: { pointerEvents: 'none' },
  fill: { flex: 1 },
  bar: {
    minHeight: sizes.touch + space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  // A button in large text goes under the title, and does not crush it.
  barTitle: { minWidth: '30%' },
  overContent: { marginBottom: space.xs },
  afterBack: { marginLeft: space.xs },
  sticky: { gap: space.sm, paddingVertical: space.xs },
  rule: { borderTopWidth: sizes.line, borderColor: colors.hairline },
  footer: { gap: space.sm, paddingTop: space.md, paddingBottom: space.lg },
});
