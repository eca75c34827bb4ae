import type { ReactNode } from 'react';

import { Picker, type PickerProps } from '@/components/controls/picker/Picker';

import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';

interface Props<Value> extends PickerProps<Value> {
  label: string;
  hint?: string;
  /** The current choice in words. */
  text: string | undefined;
  placeholder?: string;
}

/** A `Picker` that looks like the other fields of a form. */
export function PickerField<Value>({
  label,
  hint,
  text,
  placeholder = 'Choose',
  ...picker
}: Props<Value>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint}>
      <Picker {...picker}>
        {(open) => (
          <FieldButton
            label={label}
            text={text ?? placeholder}
            empty={!text}
            icon="chevron-down"
            onPress={open}
          />
        )}
      </Picker>
    </FieldFrame>
  );
}
