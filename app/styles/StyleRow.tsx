import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Glass } from '@/components/beer/Glass';
import { Badge } from '@/components/chips/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import type { Style } from '@/libs/catalogue/styles';
import { dotted } from '@/libs/text/words';
import { formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

/** Below this width, at the user's text size, each range takes a line, so that none is split. */
const ONE_LINE_WIDTH = 320;

export function StyleRow({ item: style }: { item: Style }): ReactNode {
  const open = useOpen();
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ONE_LINE_WIDTH;
  const ranges = [
    formatRange('abv', style.abvMin, style.abvMax, units),
    formatRange('ibu', style.ibuMin, style.ibuMax, units),
  ];
  return (
    <ListRow
      thumbnail={<Glass srm={[style.srmMin, style.srmMax]} />}
      trailing={<Badge label={style.code} />}
      onPress={() => open('Style', { id: style.id })}
    >
      <Text variant="heading">{style.name}</Text>
      <Text variant="small" color="muted">
        {roomy ? dotted(...ranges) : ranges.join('\n')}
      </Text>
    </ListRow>
  );
}
