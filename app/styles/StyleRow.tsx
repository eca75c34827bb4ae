import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { Glass } from '@/components/beer/Glass';
import { Badge } from '@/components/chips/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { useRoomFor } from '@/components/layout/use-room';
import { Text } from '@/components/text/Text';
import type { Style } from '@/libs/catalogue/styles';
import { dotted } from '@/libs/text/words';
import { formatRange } from '@/libs/units/format';
import { useUnits } from '@/providers/display';

/** Below this width, at the user's text size, the name and each range take a whole line, so none is split. */
const ONE_LINE_WIDTH = 320;

export function StyleRow({ item: style }: { item: Style }): ReactNode {
  const open = useOpen();
  const units = useUnits();
  const roomy = useRoomFor(ONE_LINE_WIDTH);
  const ranges = [
    formatRange('abv', style.abvMin, style.abvMax, units),
    formatRange('ibu', style.ibuMin, style.ibuMax, units),
  ];
  return (
    <ListRow
      thumbnail={<Glass srm={[style.srmMin, style.srmMax]} />}
      trailing={roomy && <Badge label={style.code} />}
      onPress={() => open('Style', { id: style.id })}
    >
      <Text variant="heading">{style.name}</Text>
      <Text variant="small" color="muted">
        {roomy ? dotted(...ranges) : dotted(style.code, ranges.join('\n'))}
      </Text>
    </ListRow>
  );
}
