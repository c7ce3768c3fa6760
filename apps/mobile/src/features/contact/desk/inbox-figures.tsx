import { SECOND } from '@spotset/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNow } from '../../../data';
import { useFormat } from '../../../i18n';
import { Card, Inline, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { useDeskFigures } from './desk-calls';
import { waitText } from './wait-text';

const LARGEST_TEXT_IN_ONE_ROW = 1.1;

function shown<Value>(value: Value | null | undefined, write: (known: Value) => string): string {
  return value == null ? '–' : write(value);
}

/** One low strip, so that the threads keep the first screen. */
export function InboxFigures(): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow().getTime();
  const figures = useDeskFigures();
  const twoByTwo = useWindowDimensions().fontScale > LARGEST_TEXT_IN_ONE_ROW;
  const values = [
    [t('figures.open'), shown(figures?.open, format.number)],
    [
      t('figures.longestWait'),
      shown(figures?.waitingSince, (since) => waitText(now - Date.parse(since))),
    ],
    [t('figures.firstReply'), shown(figures?.medianFirstReplySec, (sec) => waitText(sec * SECOND))],
    [t('figures.helped'), shown(figures?.helpedShare, format.percent)],
  ];
  return (
    <Card padding="md">
      <Inline wrap align="start" gap="xs">
        {values.map(([label, value]) => (
          <Stack
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            gap="xxs"
            style={{ flexGrow: 1, flexBasis: twoByTwo ? '40%' : '20%' }}
          >
            <Text variant="row" align="center" tabular>
              {value}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {label}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}
