import { shadesOf } from '@/libs/catalogue/srm-colours';
import { styleLibrary, type Style } from '@/libs/catalogue/styles';
import { yeastLibrary, type Yeast } from '@/libs/catalogue/yeasts';
import { figuresOf, type Figures } from '@/libs/fermentation/figures';
import { flagsOf, type Flag } from '@/libs/fermentation/flags';
import { isActive, type Batch } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import { oncePer } from '@/libs/state/once-per';

/** All that the screens work out from a batch's records. */
export interface BatchSummary {
  style: Style | undefined;
  yeast: Yeast | undefined;
  figures: Figures;
  flags: Flag[];
  /** The flag that marks the batch's row in a list. */
  warning: Flag | undefined;
  bestScore: number | null;
}

/** Logs are immutable, so each is summarised once however many screens show it. */
export const summarise = oncePer(({ batch, readings, tastings }: BatchLog): BatchSummary => {
  const style = styleLibrary().find(batch.styleId);
  const yeast = yeastLibrary().find(batch.yeastId);
  const figures = figuresOf(batch, readings);
  const flags = flagsOf({ batch, figures, style, yeast });
  return {
    style,
    yeast,
    figures,
    flags,
    warning: isActive(batch) ? flags.find(({ calm }) => !calm) : undefined,
    bestScore: tastings.length > 0 ? Math.max(...tastings.map(({ score }) => score)) : null,
  };
});

const GOLDEN = [3, 8] as const;

/** The SRM range that fills a batch's glass: its own colour, or else its style's, or else gold. */
export function colourOf({ srm, styleId }: Batch): readonly [number, number] {
  if (srm !== null) return shadesOf(srm);
  const style = styleLibrary().find(styleId);
  return style ? [style.srmMin, style.srmMax] : GOLDEN;
}
