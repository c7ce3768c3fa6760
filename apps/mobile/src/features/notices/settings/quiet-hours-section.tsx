import { quietHoursSchema, type QuietHours } from '@spotset/core/notices';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import {
  FormSheet,
  FormTime,
  Row,
  Section,
  SwitchField,
  toastError,
  useAppForm,
} from '../../../ui';
import { useT } from '../locales';
import { changeSetting } from './notice-settings';

const THE_NIGHT: QuietHours = { from: '22:00', to: '07:00' };

function HoursSheet({ hours, onClose }: { hours: QuietHours; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useAppForm({
    schema: quietHoursSchema,
    defaults: hours,
    onSubmit: (chosen) => changeSetting('quietHours', chosen).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('quiet.title')} onClose={onClose}>
      <FormTime form={form} name="from" label={t('quiet.from')} />
      <FormTime form={form} name="to" label={t('quiet.to')} />
    </FormSheet>
  );
}

export function QuietHoursSection({ hours }: { hours: QuietHours | null }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  return (
    <Section title={t('quiet.section')}>
      <SwitchField
        label={t('quiet.title')}
        hint={t('quiet.hint')}
        value={hours !== null}
        onChange={(on) => void changeSetting('quietHours', on ? THE_NIGHT : null).catch(toastError)}
      />
      {hours && (
        <Row
          icon="moon-outline"
          title={`${format.time(hours.from)} – ${format.time(hours.to)}`}
          subtitle={format.awayFromClub() ? t('quiet.clubTime') : null}
          onPress={() => setEditing(true)}
        />
      )}
      {hours && editing && <HoursSheet hours={hours} onClose={() => setEditing(false)} />}
    </Section>
  );
}
