import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Input } from '@/components/controls/Input';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { entryText, type Entry } from '@/libs/units/entry';
import { goesBelowZero, type Limits } from '@/libs/units/limits';
import { symbolOf, unitOf, type Units } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { SPACE } from '@/theme/space';
import { TYPE } from '@/theme/type';

import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './Form';

/** Far more than any number needs, and little enough that a wild paste is refused at once. */
const LONGEST_TEXT = 40;

interface Props extends FieldProps {
  limits: Limits;
  /** For a field that isn't in the user's current units. */
  units?: Units;
  placeholder?: string;
  /** The one figure that a screen is about: large, with no label drawn. */
  hero?: boolean;
  autoFocus?: boolean;
}

/** A quantity in the current unit. Its form value is an `Entry`, which a unit switch never alters. */
export function NumberField({
  name,
  label,
  hint,
  limits,
  units: own,
  placeholder,
  hero,
  autoFocus,
}: Props): ReactNode {
  const current = useUnits();
  const units = own ?? current;
  const { value, error, change, setTyping, attach } = useField<Entry>(name);
  const [focused, setFocused] = useState(false);

  const unit = unitOf(limits.quantity, units);
  const symbol = symbolOf(limits.quantity, units);
  const text = entryText(value, limits, units);

  function type(typed: string): void {
    setTyping(true);
    change(typed === '' ? null : { text: typed, unit });
  }

  return (
    <FieldFrame label={hero ? undefined : label} hint={hint} error={error}>
      <FieldBox focused={focused} invalid={Boolean(error)}>
        <Input
          ref={attach}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? symbol}
          value={text}
          placeholder={placeholder}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyping(false);
          }}
          inputMode="decimal"
          // On iOS this also puts a Done bar over the keypad, which has no return key.
          enterKeyHint="done"
          maxLength={LONGEST_TEXT}
          maxFontSizeMultiplier={hero ? 1.3 : undefined}
          autoCorrect={false}
          autoFocus={autoFocus}
          style={hero && styles.hero}
        />
        <Text variant={hero ? 'figure' : 'body'} color="muted" style={styles.symbol}>
          {symbol}
        </Text>
        {goesBelowZero(limits, unit) && (
          // iOS's decimal keypad has no minus key.
          <Touchable
            aria-label={`Change the sign of ${label.toLowerCase()}`}
            onPress={() => type(/^[-−]/.test(text) ? text.slice(1) : `−${text}`)}
            style={styles.sign}
          >
            <Icon name="plus-minus-variant" size={20} color="primary" />
          </Touchable>
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  hero: { ...TYPE.hero, lineHeight: undefined, minHeight: 72 },
  symbol: { flexShrink: 0 },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACE.sm,
    marginRight: -SPACE.md,
  },
});
