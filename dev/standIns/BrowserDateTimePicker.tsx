import type { DateTimePickerProps } from '@/src/services/dateTimePicker';

// SCAFFOLD
export function BrowserDateTimePicker(_props: DateTimePickerProps) {
  return null;
}
