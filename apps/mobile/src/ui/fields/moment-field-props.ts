import type { CalendarDate } from '@spotset/core';
import type { FieldProps } from './field';

export interface TimeFieldProps extends FieldProps {
  /** `HH:mm` for a time, `YYYY-MM-DD` for a date. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}

export interface DateFieldProps extends TimeFieldProps {
  min?: CalendarDate;
  max?: CalendarDate;
}

export interface MomentFieldProps extends DateFieldProps {
  mode: 'date' | 'time';
}
