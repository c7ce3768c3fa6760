import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Inline } from '../base/layout';
import { sizes } from '../tokens';

/** Fields side by side, or one below the other where large text leaves them too little room. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const least = (4 * sizes.button) / Math.max(2, Children.count(children));
  const share = { flexGrow: 1, flexBasis: least * useWindowDimensions().fontScale };
  return (
    <Inline gap="md" align="start" wrap>
      {Children.map(children, (field) => (
        <View style={share}>{field}</View>
      ))}
    </Inline>
  );
}
