import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/feedback/use-announcement';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';

export interface FieldProps {
  /** The field's path in the form's values. */
  name: string;
  label: string;
  /** A line of help under the field. An error takes its place. */
  hint?: string;
}

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a field, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View style={useStyles().frame}>
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface BoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outline that every kind of field shares. */
export function FieldBox({ focused, invalid, children }: BoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    borderRadius: RADIUS.control,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
