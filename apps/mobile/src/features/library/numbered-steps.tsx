import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, space, Stack, Text } from '../../ui';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Stack role="list">
      {steps.map((step, index) => (
        <Inline key={index} role="listitem" align="start">
          {steps.length > 1 && (
            <Text variant="row" color="accent" tabular style={styles.number}>
              {index + 1}
            </Text>
          )}
          <Text grow>{step}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: space.card, flexShrink: 0 },
});
