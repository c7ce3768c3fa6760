import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { report } from '../data';
import { recallLanguage } from '../shell/device-region';
import { Button, Empty, Stack, Wordmark } from '../ui';
import { useT } from './locales';

function Interruption({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack role="main" grow justify="center" padding="gutter">
      <Stack align="center">
        <Wordmark />
      </Stack>
      {children}
    </Stack>
  );
}

function useChosenLanguage(beforeStart: boolean): void {
  useLayoutEffect(() => {
    if (beforeStart) recallLanguage().catch(report);
  }, [beforeStart]);
}

/** A browser's splash screen. A phone's own covers it. */
export function Starting(): ReactElement {
  return <Interruption />;
}

export function OpenElsewhere({ onUseHere }: { onUseHere: () => void }): ReactElement {
  const t = useT();
  useChosenLanguage(true);
  return (
    <Interruption>
      <Empty
        icon="browsers-outline"
        title={t('elsewhere.title')}
        message={t('elsewhere.message')}
        action={{ label: t('elsewhere.useHere'), onPress: onUseHere }}
      />
    </Interruption>
  );
}

interface FailureProps {
  cause: 'screen' | 'storage';
  onRetry: () => void;
  onBack?: () => void;
}

export function Failure({ cause, onRetry, onBack }: FailureProps): ReactElement {
  const t = useT();
  useChosenLanguage(cause === 'storage');
  return (
    <Interruption>
      <Empty
        icon="alert-circle-outline"
        tone="bad"
        title={t('failure.title')}
        message={t(`failure.${cause}`)}
        action={{ label: t('failure.retry'), onPress: onRetry }}
      >
        {onBack && <Button kind="link" label={t('failure.back')} onPress={onBack} />}
      </Empty>
    </Interruption>
  );
}
