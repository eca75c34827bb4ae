import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/text/Icon';
import { themedStyles } from '@/providers/theme';
import { RADIUS } from '@/theme/space';

/** Stands beside an ingredient's name, where a style has its glass. */
export function Emblem({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon name={icon} size={44} color="primary" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primaryTint,
  },
}));
