import type { FlagContext } from '@/libs/fermentation/flags';

/** Where gravity is expected to end, before any reading is looked at. */
export interface Prior {
  fg: number;
  scale: number;
}

/** In points of apparent attenuation. */
const USUAL = { attenuation: 77, scale: 5 };
/** Student's t with few degrees of freedom: its heavy tails let readings overrule a wrong prior. */
const FREEDOM = 3;

export function priorOf({ batch, yeast }: FlagContext, og: number): Prior {
  const percent = (og - 1) / 100;
  const rated = mean([yeast?.attenMin ?? null, yeast?.attenMax ?? null]);
  const stated = mean([batch.targetFg, rated === null ? null : og - rated * percent]);
  return { fg: stated ?? og - USUAL.attenuation * percent, scale: USUAL.scale * percent };
}

/** How believable a final gravity is, from 0 to 1. */
export function belief(prior: Prior, fg: number): number {
  return (1 + ((fg - prior.fg) / prior.scale) ** 2 / FREEDOM) ** (-(FREEDOM + 1) / 2);
}

function mean(values: (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? known.reduce((sum, value) => sum + value) / known.length : null;
}
