import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Input, type InputProps } from '@/components/controls/Input';
import { Text } from '@/components/text/Text';
import { SPACE } from '@/theme/space';

import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './Form';

interface Props extends FieldProps, InputProps {
  /** Stands at the end of the box. */
  suffix?: string;
}

export function TextField({ name, label, hint, suffix, multiline, ...input }: Props): ReactNode {
  const { value, error, change, attach } = useField<string>(name);
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox focused={focused} invalid={Boolean(error)}>
        <Input
          ref={attach}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          multiline={multiline}
          enterKeyHint={multiline ? undefined : 'done'}
          style={multiline && styles.lines}
          {...input}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 84, maxHeight: 220, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
