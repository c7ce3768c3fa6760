import { NavigationContext } from '@react-navigation/native';
import { createContext, use } from 'react';

export interface Pane {
  side: 'list' | 'detail';
  close: () => void;
}

/** Set for the two screens that stand side by side in a `Split`. */
export const PaneContext = createContext<Pane | null>(null);

/** Leaves this screen: goes back, or empties the pane if it stands beside its list. */
export function useClose(): () => void {
  const pane = use(PaneContext);
  const navigation = use(NavigationContext);
  return () => {
    if (pane?.side === 'detail') pane.close();
    else if (navigation?.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
}
