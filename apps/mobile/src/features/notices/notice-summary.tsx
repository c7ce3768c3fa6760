import type { Announcement } from '@spotset/core/notices';
import type { ReactElement } from 'react';
import { IconDisc, Inline, scaledLines, Stack, Text } from '../../ui';
import { kindLooks } from './kind-looks';

interface NoticeSummaryProps extends Pick<Announcement, 'kind' | 'title' | 'body'> {
  /** Of the body. By default, all. */
  lines?: number;
}

export function NoticeSummary({ kind, title, body, lines }: NoticeSummaryProps): ReactElement {
  return (
    <Inline gap="md" align="start">
      <IconDisc {...kindLooks[kind]} />
      <Stack gap="xxs" grow>
        <Text variant="row" numberOfLines={lines && scaledLines(lines)}>
          {title}
        </Text>
        <Text color="secondary" numberOfLines={lines && scaledLines(lines)}>
          {body}
        </Text>
      </Stack>
    </Inline>
  );
}
