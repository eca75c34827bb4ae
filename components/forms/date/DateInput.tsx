import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { FieldButton } from '@/components/forms/FieldButton';
import { Sheet } from '@/components/overlays/Sheet';
import { useColors, useScheme } from '@/providers/theme';

import type { DateInputProps } from './DateInput.types';

/** iOS: the system's calendar or wheels, in a sheet. */
export function DateInput({ label, mode, value, text, onChange }: DateInputProps): ReactNode {
  const scheme = useScheme();
  const colors = useColors();
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);

  function open(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <>
      <FieldButton label={label} text={text} icon="calendar-blank-outline" onPress={open} />
      {picking && (
        <Sheet title={label} onClose={close} dock={<Button label="Done" onPress={close} />}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            onValueChange={(_event, picked) => onChange(picked)}
            themeVariant={scheme}
            accentColor={colors.primary}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
