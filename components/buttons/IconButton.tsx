import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/text/Icon';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE } from '@/theme/space';

import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  /** `tonal` has a tinted ground; `docked` is that at the height of a main button. */
  kind?: 'plain' | 'tonal' | 'docked';
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, kind = 'plain', ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.plain, kind !== 'plain' && styles.tonal, styles[kind]]}
    >
      <Icon name={icon} color={kind === 'plain' ? 'text' : 'primary'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  tonal: { backgroundColor: colors.primaryTint },
  docked: { minWidth: SIZE.button, minHeight: SIZE.button, borderRadius: RADIUS.card },
}));
