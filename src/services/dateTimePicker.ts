import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** The accessible name. */
  label: string;
  /** The part of `value` that the control shows and edits. The other part is preserved. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
