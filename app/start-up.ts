import { loadAsync } from 'expo-font';

import FrauncesSemiBold from '@/assets/fonts/Fraunces-SemiBold.ttf';
import InterRegular from '@/assets/fonts/Inter-Regular.ttf';
import InterSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { ICON_FONT } from '@/components/text/Icon';
import type { Messages } from '@/providers/messages';
import { recoverPhoto } from '@/services/photos/recover-photo';
import { openServices, type Services } from '@/services/services';
import { createSqliteRepository } from '@/services/sqlite/sqlite-repository';
import { FONTS } from '@/theme/type';

/** All that must happen before the first screen is drawn. It never rejects. */
export async function startUp(messages: Messages): Promise<Services> {
  const opening = openServices(createSqliteRepository());
  // Without its fonts the app is plainer, but it works.
  await loadAsync({
    [FONTS.regular]: InterRegular,
    [FONTS.strong]: InterSemiBold,
    [FONTS.title]: FrauncesSemiBold,
    ...ICON_FONT,
  }).catch(() => undefined);
  const services = await opening;

  const batchId = await recoverPhoto(services).catch(() => null);
  const batch = services.journal.state.get().batches.find(({ id }) => id === batchId);
  if (batch) messages.toast({ text: `Your last photo was added to ${batch.name}.` });
  return services;
}
