import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Stack } from '../base/layout';
import { Text } from '../base/text';
import { Button } from '../controls/button';
import { PastDoubleTap } from '../controls/past-double-tap';
import { useT } from '../locales';
import { createLayers } from './layers';
import { useOverlayStore } from './overlay-store';
import { Panel } from './panel';
import { ToastView } from './toast-view';

const useIsCovered = createLayers();

/**
 * Draws `confirm` and `toast`. The app mounts one, and so does every open sheet, because iOS
 * presents a modal only from the one that is on top.
 */
export function Overlays(): ReactElement | null {
  const t = useT();
  const { question, toast } = useOverlayStore();
  if (useIsCovered()) return null;
  return (
    <>
      {question && (
        <Panel label={question.title} onClose={() => question.answer(false)}>
          <ScrollView bounces={false}>
            <Stack gap="gutter" padding="gutter">
              <Stack gap="sm">
                <Text variant="heading" heading={2}>
                  {question.title}
                </Text>
                {!!question.message && <Text color="secondary">{question.message}</Text>}
              </Stack>
              <PastDoubleTap>
                <Button
                  kind={question.danger ? 'danger' : 'primary'}
                  label={question.confirmLabel}
                  onPress={() => question.answer(true)}
                />
                <Button
                  kind="secondary"
                  label={question.cancelLabel ?? t('notNow')}
                  onPress={() => question.answer(false)}
                />
              </PastDoubleTap>
            </Stack>
          </ScrollView>
        </Panel>
      )}
      {toast && <ToastView toast={toast} />}
    </>
  );
}
