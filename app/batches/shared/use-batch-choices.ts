import type { Choice } from '@/components/controls/Segmented';
import { styleLibrary } from '@/libs/catalogue/styles';
import { formatDate } from '@/libs/dates/format';
import { searchBatches } from '@/libs/journal/batch-search';
import { capitalised, dotted } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useSlice } from '@/providers/services';
import { useToday } from '@/providers/today';

/** Every batch as a choice for a searchable picker, with its id as the value. */
export function useBatchChoices(): (query: string) => Choice<string>[] {
  const state = useSlice(useJournal().state, (whole) => whole);
  const today = useToday();
  return (query) =>
    searchBatches(state.batches, state.logs, query).map(
      ({ id, name, styleId, brewDate, status }) => ({
        value: id,
        label: name,
        caption: dotted(
          styleLibrary().find(styleId)?.name,
          formatDate(brewDate, today),
          capitalised(status),
        ),
      }),
    );
}
