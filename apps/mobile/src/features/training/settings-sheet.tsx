import {
  barWeight,
  barWeights,
  toKg,
  weightUnits,
  type TrainingPreferences,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../data';
import { saveRecord } from '../../data/sync';
import { ChoiceField, Row, Sheet, SwitchField, toastError } from '../../ui';
import { useT } from './locales';
import { preferenceRecords } from './record-types';
import { usePreferences } from './use-preferences';

export function SettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const { id } = useUser();
  const preferences = usePreferences();
  const { unit, restSound } = preferences;
  const change = (changes: Partial<TrainingPreferences>): void => {
    saveRecord(preferenceRecords, id, { ...preferences, ...changes }).catch(toastError);
  };
  return (
    <Sheet title={t('settings.title')} onClose={onClose}>
      <ChoiceField
        label={t('settings.unit')}
        options={weightUnits.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={unit}
        onChange={(chosen) => chosen && change({ unit: chosen, barKg: null })}
      />
      <ChoiceField
        label={t('settings.bar')}
        options={barWeights[unit].map((value) => ({ value, label: `${value} ${unit}` }))}
        value={barWeight(preferences)}
        onChange={(bar) => bar && change({ barKg: toKg(bar, unit) })}
      />
      <SwitchField
        label={t('settings.sound')}
        value={restSound}
        onChange={(on) => change({ restSound: on })}
      />
    </Sheet>
  );
}

export function SettingsRow(): ReactElement {
  const t = useT();
  const { unit } = usePreferences();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="barbell-outline"
        title={t('settings.title')}
        value={unit}
        onPress={() => setOpen(true)}
      />
      {open && <SettingsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
