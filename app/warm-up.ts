import { CommonActions } from '@react-navigation/native';

import { prepareBatchSearch } from '@/libs/journal/batch-search';
import { TABS } from '@/libs/records/settings';
import { inSlices, rest } from '@/libs/state/rest';
import { settleIn, type Services } from '@/services/services';

import { navigationRef } from './navigation/use-open';

/** Uses the moment in which the user reads the first screen to get the others ready. */
export async function warmUp(services: Services): Promise<void> {
  await rest();
  await settleIn(services);
  for (const tab of TABS) {
    await rest();
    if (navigationRef.isReady()) navigationRef.dispatch(CommonActions.preload(tab));
  }
  await inSlices([...services.journal.state.get().logs.values()], prepareBatchSearch);
}
