import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  caption?: string;
}

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among a few, all in view. */
export function Segmented<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().track}>
      {choices.map((choice) => (
        <Segment
          key={choice.value}
          choice={choice}
          checked={choice.value === value}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

interface SegmentProps<Value> {
  choice: Choice<Value>;
  checked: boolean;
  onChange: (value: Value) => void;
}

function Segment<Value>({ choice, checked, onChange }: SegmentProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => onChange(choice.value)}
      style={[styles.segment, checked && styles.checked]}
    >
      <Text
        variant="bodyStrong"
        color={checked ? 'onPrimary' : 'muted'}
        centred
        maxFontSizeMultiplier={1.4}
      >
        {choice.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
  },
  checked: { backgroundColor: colors.primary },
}));
