import { useForm } from 'react-hook-form';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { prepareBatchSearch } from '@/libs/journal/batch-search';
import { inSlices, rest } from '@/libs/state/rest';
import { settleIn, type Services } from '@/services/services';

/** Metro runs a module when its import is first read, and these take long enough to be felt. */
const HEAVY_IMPORTS: (() => unknown)[] = [
  () => useSharedValue,
  () => GestureDetector,
  () => useForm,
];

/** Uses the moment in which the user reads the first screen to get ready for the next. */
export async function warmUp(services: Services): Promise<void> {
  await rest();
  await settleIn(services);
  await inSlices([...services.journal.state.get().logs.values()], prepareBatchSearch);
  for (const load of HEAVY_IMPORTS) await rest().then(load);
}
