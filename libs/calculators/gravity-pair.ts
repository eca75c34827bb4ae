import { apparentAttenuation, realExtract } from '@/libs/formulas/attenuation';
import { gravityOrderError } from '@/libs/journal/batch-form';
import { format } from '@/libs/units/format';
import { GRAVITY } from '@/libs/units/limits';
import type { Units } from '@/libs/units/quantities';

import { number } from './common-inputs';
import type { Notice, Refusal } from './declaration';

export const OG_AND_FG = {
  og: number('Original gravity', GRAVITY, { fromBatch: 'og' }),
  fg: number('Final gravity', GRAVITY, { fromBatch: 'fg' }),
};

export function refuseRise(og: number, fg: number, units: Units): Refusal<'fg'> | null {
  const because = gravityOrderError(og, fg, units);
  return because ? { refuse: 'fg', because } : null;
}

/** Why attenuation has no value, or can't be believed. */
export function attenuationNotice(og: number, fg: number, units: Units): Notice | false {
  if (apparentAttenuation(og, fg) === null) {
    return {
      tone: 'info',
      title: 'Attenuation has no value',
      text: `An OG of ${format('gravity', og, units)} holds no sugar to ferment.`,
    };
  }
  return (
    realExtract(og, fg) < 0 && {
      tone: 'info',
      title: 'Check both readings',
      text: 'This FG is lower than this OG would give with all of its sugar fermented.',
    }
  );
}
