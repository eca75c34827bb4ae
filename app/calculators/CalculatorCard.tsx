import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Touchable } from '@/components/buttons/Touchable';
import { useCardStyles } from '@/components/layout/Card';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { Calculator } from '@/libs/calculators/declaration';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

export function CalculatorCard({
  calculator,
}: {
  calculator: Calculator & { icon: IconName };
}): ReactNode {
  const styles = useStyles();
  const { card } = useCardStyles();
  const open = useOpen();
  const { id, icon, title, summary } = calculator;
  return (
    <Touchable onPress={() => open('Calculator', { id })} style={[card, styles.card]}>
      <View style={styles.tile}>
        <Icon name={icon} size={20} color="primary" />
      </View>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="muted">
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1, padding: SPACE.md },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryTint,
  },
}));
