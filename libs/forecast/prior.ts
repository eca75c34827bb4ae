import type { FlagContext } from '@/libs/fermentation/flags';

import { plausibility } from './statistics';

/** Where gravity is expected to end, before any reading is looked at. */
export interface Prior {
  highestFg: number;
  belief: (fg: number) => number;
}

/** Both in % apparent attenuation. */
const USUAL_ATTENUATION = 78;
const SPREAD = 4;
/** The usual figure keeps this much of a say beside a target or a yeast, which may be wrong. */
const USUAL_WEIGHT = 0.3;

export function priorOf({ batch, yeast }: FlagContext, og: number): Prior {
  const percent = (og - 1) / 100;
  const guesses = [{ fg: og - USUAL_ATTENUATION * percent, weight: USUAL_WEIGHT }];
  if (batch.targetFg !== null) guesses.push({ fg: batch.targetFg, weight: 1 });
  const least = yeast?.attenMin ?? yeast?.attenMax;
  const most = yeast?.attenMax ?? least;
  if (least && most) guesses.push({ fg: og - ((least + most) / 2) * percent, weight: 1 });

  return {
    highestFg: Math.max(...guesses.map(({ fg }) => fg)),
    belief: (fg) =>
      guesses.reduce(
        (sum, guess) => sum + guess.weight * plausibility((fg - guess.fg) / (SPREAD * percent)),
        0,
      ),
  };
}
