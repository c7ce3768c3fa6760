import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { clock } from '../../data/clock';
import { useFormat } from '../../i18n';
import { Stack } from '../base/layout';
import { Button } from '../controls/button';
import { useT } from '../locales';
import { Sheet } from '../overlays/sheet';
import { colors } from '../tokens';
import { OpenerField } from './field';
import type { MomentFieldProps } from './moment-field-props';

/** The system's pickers work in the phone's zone, so values go in and out as its wall clock. */
const modes = {
  date: { pattern: 'yyyy-MM-dd', toDate: (date: string) => new Date(`${date}T12:00:00`) },
  time: { pattern: 'HH:mm', toDate: (time: string) => new Date(`2024-01-15T${time}:00`) },
};

export function MomentField(props: MomentFieldProps): ReactElement {
  const { mode, value, onChange, min, max, ...field } = props;
  const t = useT();
  const format = useFormat();
  const [draft, setDraft] = useState<Date | null>(null);
  const limits = {
    minimumDate: min ? modes.date.toDate(min) : undefined,
    maximumDate: max ? modes.date.toDate(max) : undefined,
  };

  const accept = (picked: Date): void => {
    setDraft(null);
    onChange(lightFormat(picked, modes[mode].pattern));
  };
  const open = (): void => {
    const current = value ? modes[mode].toDate(value) : clock.now();
    if (Platform.OS !== 'android') return setDraft(current);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: current,
      onValueChange: (_event, picked) => accept(picked),
    });
  };

  return (
    <>
      <OpenerField
        {...field}
        text={value ? format[mode](value) : undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onOpen={open}
        onClear={() => onChange(null)}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => accept(draft)} />}
        >
          <Stack align="center">
            <DateTimePicker
              {...limits}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={draft}
              onValueChange={(_event, picked) => setDraft(picked)}
              locale={format.locale}
              themeVariant="dark"
              accentColor={colors.accent}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
