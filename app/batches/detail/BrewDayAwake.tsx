import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import type { Batch } from '@/libs/records/batch';
import { useToday } from '@/providers/today';

/** Holds the screen on while the batch is in front on its brew day. */
export function BrewDayAwake({ batch }: { batch: Batch }): ReactNode {
  const inFront = useIsFocused();
  const brewDay = useToday() === batch.brewDate || batch.status === 'brewing';
  return inFront && brewDay && <Awake />;
}

function Awake(): null {
  // A browser may have refused the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
