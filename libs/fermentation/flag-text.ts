import { hoursBetween } from '@/libs/dates/calendar';
import type { Term } from '@/libs/help/glossary';
import { counted } from '@/libs/text/words';
import { format, formatGap } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

import type { Flag, Plateau } from './flags';

interface FlagText {
  title: string;
  /** Why a warning takes a calm tone. */
  reason: string | null;
  figures: string;
  /** What to do next. */
  advice: string;
  help: Term;
}

/** A word or two for a list row. */
export const FLAG_LABELS: Record<Flag['kind'], string> = {
  stalled: 'Stalled',
  'over-attenuated': 'Over-attenuated',
  'above-target': 'Above target',
  steady: 'Steady',
};

const CALM_STALLS = {
  'not-started': {
    reason: 'It has probably not started yet: yeast can lag for three days.',
    next: 'Keep it in the yeast’s range and measure again tomorrow.',
  },
  'near-target': {
    reason: 'It has probably finished: gravity has reached your target FG.',
    next: 'Measure again in two days to confirm.',
  },
  'near-yeast-range': {
    reason: 'It has probably finished: attenuation is close to this yeast’s range.',
    next: 'Measure again in two days to confirm.',
  },
};

export function describeFlag(flag: Flag, units: Units): FlagText {
  const gravity = (sg: number): string => format('gravity', sg, units);
  const percent = (value: number | null): string => format('attenuation', value, units);

  switch (flag.kind) {
    case 'stalled': {
      const calm = flag.calm && CALM_STALLS[flag.calm];
      const who = flag.yeastMinimum === null ? 'Most beers reach' : 'This yeast usually reaches';
      return {
        title: 'Fermentation looks stalled',
        reason: calm?.reason ?? null,
        figures: `${describePlateau(flag.plateau, units)}, at ${percent(flag.attenuation)} attenuation. ${who} ${percent(flag.expected)}.`,
        advice: calm?.next ?? 'Warm it a little and rouse the yeast.',
        help: 'stalled',
      };
    }
    case 'over-attenuated':
      return {
        title: 'Over-attenuated',
        reason: flag.calm && 'That is normal for this yeast: it ferments sugars that others leave.',
        figures: [
          flag.styleMinimum !== null &&
            `At ${gravity(flag.sg)} it is below the style’s lowest FG, ${gravity(flag.styleMinimum)}.`,
          flag.yeastMaximum !== null &&
            `Attenuation is ${percent(flag.attenuation)}; this yeast is rated to ${percent(flag.yeastMaximum)}.`,
        ]
          .filter(Boolean)
          .join(' '),
        advice: flag.calm ? 'Keep measuring until it stops.' : 'Taste a sample and keep measuring.',
        help: 'overAttenuated',
      };
    case 'above-target':
      return {
        title: 'Stopped above target',
        reason: null,
        figures: `${describePlateau(flag.plateau, units)}, at ${gravity(flag.sg)} against a target of ${gravity(flag.targetFg)}.`,
        advice: 'Warm it a little, rouse the yeast and measure again.',
        help: 'stalled',
      };
    case 'steady':
      return {
        title: `Gravity steady for ${counted(flag.days, 'day')}`,
        reason: null,
        figures: `It has held at ${gravity(flag.sg)}.`,
        advice: 'Taste a sample and compare it with your target before you move on.',
        help: 'steady',
      };
  }
}

function describePlateau({ from, to }: Plateau, units: Units): string {
  const days = counted(Math.round(hoursBetween(from.takenAt, to.takenAt) / 24), 'day');
  if (format('gravity', from.sg, units) === format('gravity', to.sg, units)) {
    return `No change in ${days}`;
  }
  const gap = formatGap('gravity', from.sg, to.sg, units);
  return `${to.sg < from.sg ? 'Down' : 'Up'} ${gap} in ${days}`;
}
