import type { Style } from '@/libs/catalogue/styles';
import { apparentAttenuation } from '@/libs/formulas/attenuation';
import type { Batch } from '@/libs/records/batch';
import { roundTo } from '@/libs/units/rounding';
import { UNITS, type Unit } from '@/libs/units/unit-table';

import type { Figures } from './figures';
import type { Flag } from './flags';

export type Verdict = 'inside' | 'above' | 'below' | 'unfinished';

/** Null where there is no style or no figure to judge. */
type StyleFit = Record<'og' | 'latest' | 'attenuation' | 'abv', Verdict | null>;

export function styleFit(
  batch: Batch,
  { figures, style, flags }: { figures: Figures; style: Style | undefined; flags: Flag[] },
): StyleFit {
  if (!style) return { og: null, latest: null, attenuation: null, abv: null };

  const stopped = flags.some(({ calm }) => calm !== 'not-started') || batch.measuredFg !== null;
  const fermenting = ['planned', 'brewing', 'fermenting'].includes(batch.status) && !stopped;
  const unless = (unfinished: Verdict, verdict: Verdict | null): Verdict | null =>
    fermenting && verdict === unfinished ? 'unfinished' : verdict;

  // Styles give no attenuation range, so this is the one that their gravities imply.
  const leastAttenuation = apparentAttenuation(style.ogMin, style.fgMax) ?? 0;
  const mostAttenuation = apparentAttenuation(style.ogMax, style.fgMin) ?? 100;
  const abv = judge(figures.abv?.value ?? null, style.abvMin, style.abvMax, 'abv');
  return {
    og: judge(figures.og?.sg ?? null, style.ogMin, style.ogMax, 'sg'),
    latest: unless('above', judge(figures.latest, style.fgMin, style.fgMax, 'sg')),
    attenuation: unless(
      'below',
      judge(figures.attenuation, leastAttenuation, mostAttenuation, 'wholePercent'),
    ),
    abv: figures.abv?.source === 'gravities' ? unless('below', abv) : abv,
  };
}

/** Judges at the precision shown, and always in one unit, so a unit switch can't change it. */
function judge(value: number | null, min: number, max: number, unit: Unit): Verdict | null {
  if (value === null) return null;
  const shown = (figure: number): number => roundTo(figure, UNITS[unit].decimals);
  if (shown(value) < shown(min)) return 'below';
  return shown(value) > shown(max) ? 'above' : 'inside';
}
