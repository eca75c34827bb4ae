import { hopLibrary, hopSearchFields } from '@/libs/catalogue/hops';
import { findEach } from '@/libs/catalogue/links';
import { styleLibrary, styleSearchFields } from '@/libs/catalogue/styles';
import { yeastLibrary, yeastSearchFields } from '@/libs/catalogue/yeasts';
import type { Batch } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import { createSearch } from '@/libs/search/search';
import { oncePer } from '@/libs/state/once-per';
import { TASTING_FIELDS } from '@/libs/tasting/fields';

/** Finds batches by name, style, ingredients and every note written about them. */
export function searchBatches(
  batches: readonly Batch[],
  logs: ReadonlyMap<string, BatchLog>,
  query: string,
): readonly Batch[] {
  const searchable = batches.map((batch) => logs.get(batch.id) ?? withoutChildren(batch));
  return searchLogs(searchable, query).map(({ batch }) => batch);
}

/** Stands in for a log that has not been read yet. */
const withoutChildren = oncePer((batch: Batch): BatchLog => ({
  batch,
  readings: [],
  photos: [],
  tastings: [],
}));

const searchLogs = createSearch<BatchLog>(({ batch, readings, photos, tastings }) => {
  const style = styleLibrary().find(batch.styleId);
  const yeast = yeastLibrary().find(batch.yeastId);
  const hops = findEach(hopLibrary(), batch.hopIds);
  const linked = [
    style && styleSearchFields(style),
    yeast && yeastSearchFields(yeast),
    ...hops.map(hopSearchFields),
  ];
  return {
    names: [batch.name],
    aliases: linked.flatMap((fields) =>
      fields ? [...fields.names, ...(fields.aliases ?? [])] : [],
    ),
    details: [
      batch.ingredientText,
      batch.mashNotes,
      batch.processNotes,
      ...readings.map(({ note }) => note),
      ...photos.map(({ caption }) => caption),
      ...tastings.flatMap((tasting) => TASTING_FIELDS.map(({ name }) => tasting[name])),
    ],
  };
});

export const prepareBatchSearch = searchLogs.prepare;
