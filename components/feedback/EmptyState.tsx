import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glass } from '@/components/beer/Glass';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

interface Props {
  title: string;
  message: string;
  /** A full glass welcomes; an empty one says that nothing was found. */
  glass?: 'full' | 'empty';
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

const AMBER = [5, 13] as const;

export function EmptyState({ title, message, glass = 'empty', children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.halo}>
        <Glass srm={glass === 'full' ? AMBER : undefined} height={84} />
      </View>
      <Text role="heading" aria-level={2} variant="display" centred>
        {title}
      </Text>
      <Text color="muted" centred>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 360,
    padding: SPACE.lg,
  },
  halo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 136,
    height: 136,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  actions: { gap: SPACE.sm, marginTop: SPACE.gutter },
}));
