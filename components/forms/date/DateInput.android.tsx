import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { FieldButton } from '@/components/forms/FieldButton';

import type { DateInputProps } from './DateInput.types';

function ask(mode: 'date' | 'time', value: Date, then: (picked: Date) => void): void {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, picked) => then(picked) });
}

/** Android: the system's date dialog, then its time dialog. */
export function DateInput({ label, mode, value, text, onChange }: DateInputProps): ReactNode {
  function open(): void {
    ask('date', value, (day) => {
      onChange(day);
      if (mode === 'datetime') ask('time', day, onChange);
    });
  }
  return <FieldButton label={label} text={text} icon="calendar-blank-outline" onPress={open} />;
}
