import type { ReactElement } from 'react';
import { MomentField } from './moment-field';
import type { DateFieldProps, TimeFieldProps } from './moment-field-props';

export function DateField(props: DateFieldProps): ReactElement {
  return <MomentField {...props} mode="date" />;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  return <MomentField {...props} mode="time" />;
}
