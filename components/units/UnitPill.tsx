import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Sheet } from '@/components/overlays/Sheet';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { dotted } from '@/libs/text/words';
import { symbolOf, type Quantity } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

import { UnitSwitches } from './UnitSwitches';

const USUAL: readonly Quantity[] = ['gravity', 'temperature'];

/** Opens the unit switches over the screen. It names the units of the quantities in `shows`. */
export function UnitPill({ shows = USUAL }: { shows?: readonly Quantity[] }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const [open, setOpen] = useState(false);
  const symbols = dotted(...shows.map((quantity) => symbolOf(quantity, units)));

  function show(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Touchable aria-label={`Units: ${symbols}`} onPress={show} style={styles.target}>
        <View style={styles.pill}>
          <Text variant="smallStrong" color="primary" maxFontSizeMultiplier={1.3}>
            {symbols}
          </Text>
          <Icon name="menu-down" size={18} color="primary" />
        </View>
      </Touchable>
      {open && (
        <Sheet title="Units" onClose={() => setOpen(false)}>
          <UnitSwitches />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 34,
    paddingLeft: SPACE.md,
    paddingRight: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
}));
