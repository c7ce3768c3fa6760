import { createElement, type ReactElement, type ReactNode } from 'react';
import { Slot, useSlot, useTabParams } from '../../shell';
import type { PaneSlot } from '../../shell/slots';
import { Screen, Tabs } from '../../ui';
import { useT } from '../locales';

interface PaneHubProps {
  title: string;
  slot: PaneSlot;
  actions?: ReactNode;
}

function PaneHub({ title, slot, actions }: PaneHubProps): ReactElement {
  const panes = useSlot(slot);
  const [{ tab }, setParams] = useTabParams();
  const shown = panes.find(({ key }) => key === tab) ?? panes[0];
  const tabs = shown && panes.length > 1 && (
    <Tabs
      options={panes.map(({ key, label }) => ({ value: key, label: label() }))}
      value={shown.key}
      onChange={(key) => setParams({ tab: key })}
    />
  );
  return (
    <Screen title={title} actions={actions} sticky={tabs} scroll={false}>
      {shown && createElement(shown.getComponent(), { key: shown.key })}
    </Screen>
  );
}

export function TrainHub(): ReactElement {
  const t = useT();
  return (
    <PaneHub title={t('tabs.Train')} slot="trainTabs" actions={<Slot name="trainButtons" />} />
  );
}

export function ProgressHub(): ReactElement {
  const t = useT();
  return <PaneHub title={t('tabs.Progress')} slot="progressTabs" />;
}
