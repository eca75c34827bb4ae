import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { Glass } from '@/components/beer/Glass';
import { Badge } from '@/components/chips/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import type { Style } from '@/libs/catalogue/styles';
import { dotted } from '@/libs/text/words';
import { formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

export function StyleRow({ item: style }: { item: Style }): ReactNode {
  const open = useOpen();
  const units = useUnits();
  return (
    <ListRow
      thumbnail={<Glass srm={[style.srmMin, style.srmMax]} />}
      trailing={<Badge label={style.code} />}
      onPress={() => open('Style', { id: style.id })}
    >
      <Text variant="heading">{style.name}</Text>
      <Text variant="small" color="muted">
        {dotted(
          formatRange('abv', style.abvMin, style.abvMax, units),
          formatRange('ibu', style.ibuMin, style.ibuMax, units),
        )}
      </Text>
    </ListRow>
  );
}
