import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useHelp } from '@/components/help/use-help';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { Term } from '@/libs/help/glossary';
import { useColors } from '@/providers/theme';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/space';

interface Props {
  label: string;
  value: string;
  /** A word under the figure, so that colour is never the only signal. */
  note?: string;
  icon?: IconName;
  tone?: Tone;
  /** What a tap explains. */
  term: Term;
}

/** A labelled figure. Tapping it explains the term. */
export function MetricChip({ label, value, note, icon, tone = 'neutral', term }: Props): ReactNode {
  const help = useHelp(term);
  const { ink, ground } = TONES[tone];
  return (
    <>
      <Touchable
        aria-label={[label, value, note].filter(Boolean).join(' ')}
        accessibilityHint="Explains the term"
        onPress={help.open}
        style={[styles.chip, { backgroundColor: useColors()[ground] }]}
      >
        <Text variant="caption" color={ink}>
          {label}
        </Text>
        <Text variant="figure" color={tone === 'neutral' ? 'text' : ink} style={styles.value}>
          {value}
        </Text>
        {note ? (
          <Text variant="caption" color={ink}>
            {icon && <Icon name={icon} size={12} color={ink} />}
            {icon ? ` ${note}` : note}
          </Text>
        ) : null}
      </Touchable>
      {help.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    paddingLeft: 10,
    paddingRight: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  value: { letterSpacing: -0.4 },
});
