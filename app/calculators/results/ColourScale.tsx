import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SrmBar } from '@/components/beer/SrmBar';
import { roundTo } from '@/libs/units/rounding';
import { themedStyles } from '@/providers/theme';

/** The colour bar with a marker. Until there is a colour, an empty track keeps its place. */
export function ColourScale({ srm }: { srm: number | null }): ReactNode {
  const styles = useStyles();
  const empty = srm === null;
  const marked = roundTo(srm ?? 0, 0);
  return (
    <View style={styles.frame}>
      <View aria-hidden={empty} style={empty && styles.unseen}>
        <SrmBar min={marked} max={marked} />
      </View>
      {empty && <View style={styles.track} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { marginVertical: -4 },
  unseen: { opacity: 0 },
  track: {
    position: 'absolute',
    top: 6,
    width: '100%',
    height: 24,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
}));
