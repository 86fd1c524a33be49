import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
