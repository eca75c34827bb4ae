import type { ReactNode } from 'react';

import { Badge } from '@/components/chips/Badge';
import { daysBetween } from '@/libs/dates/calendar';
import { isActive, type Batch } from '@/libs/records/batch';
import { capitalised, dotted } from '@/libs/text/words';
import { useToday } from '@/providers/today';

/** "Fermenting · day 5" while the beer is in the making, and the bare status otherwise. */
export function StatusBadge({ batch }: { batch: Batch }): ReactNode {
  const day = daysBetween(batch.brewDate, useToday());
  const active = isActive(batch);
  return (
    <Badge
      tone={active ? 'info' : 'neutral'}
      label={dotted(capitalised(batch.status), active && day >= 0 && `day ${day}`)}
    />
  );
}
