import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { Stack } from '../base/layout';
import { Text } from '../base/text';
import type { TextVariant } from '../tokens';

export interface TitleProps {
  title: string;
  /** A small line over the title. */
  eyebrow?: string;
  subtitle?: string;
}

/** The largest type in which no word has to be broken on a small phone. */
function variantFor(title: string, crowded: boolean): TextVariant {
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const width = Math.max(longestWord, title.length / 2) + (crowded ? 3 : 0);
  if (width * PixelRatio.getFontScale() <= 13) return 'title';
  return width <= 18 ? 'titleCompact' : 'heading';
}

export function ScreenTitle({
  title,
  eyebrow,
  subtitle,
  compact,
  crowded = false,
  lines,
}: TitleProps & { compact?: boolean; crowded?: boolean; lines?: number }): ReactElement {
  return (
    <Stack gap={compact ? 'none' : 'xs'}>
      {!!eyebrow && (
        <Text variant="label" color="muted">
          {eyebrow}
        </Text>
      )}
      <Text
        variant={compact ? 'heading' : variantFor(title, crowded)}
        numberOfLines={lines}
        heading={1}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant={compact ? 'caption' : 'body'} color="secondary">
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
