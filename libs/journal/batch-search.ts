import { hopLibrary, hopSearchFields } from '@/libs/catalogue/hops';
import { styleLibrary, styleSearchFields } from '@/libs/catalogue/styles';
import { yeastLibrary, yeastSearchFields } from '@/libs/catalogue/yeasts';
import type { BatchLog } from '@/libs/records/batch-log';
import { createSearch } from '@/libs/search/search';
import { TASTING_FIELDS } from '@/libs/tasting/fields';

/** Finds batches by name, style, ingredients and every note written about them. */
export const searchBatches = createSearch<BatchLog>(({ batch, readings, photos, tastings }) => {
  const style = styleLibrary().find(batch.styleId);
  const yeast = yeastLibrary().find(batch.yeastId);
  const hops = batch.hopIds.flatMap((id) => hopLibrary().find(id) ?? []);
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
