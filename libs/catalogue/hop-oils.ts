import { formatAmount, withSymbol } from '@/libs/units/format';

import type { Hop } from './hops';

export interface OilShare {
  oil: keyof Hop['oils'] | 'other';
  smell: string;
  /** Of the total oil. */
  percent: number;
  /** The sum of the shares before this one. */
  after: number;
}

const OILS = [
  { oil: 'myrcene', smell: 'Green, resinous' },
  { oil: 'humulene', smell: 'Woody, herbal' },
  { oil: 'caryophyllene', smell: 'Peppery' },
  { oil: 'farnesene', smell: 'Fresh, floral' },
  { oil: 'other', smell: 'Often fruity or floral' },
] as const;

/** A hop's four main oils and the rest, which together make 100 %. */
export function oilShares({ oils }: Hop): OilShare[] {
  let sum = 0;
  return OILS.map(({ oil, smell }) => {
    const after = sum;
    const percent = oil === 'other' ? Math.max(0, 100 - sum) : oils[oil];
    sum += percent;
    return { oil, smell, percent, after };
  });
}

/** "43.5 %". Growers give a trace only as "under 1 %". */
export function formatShare(percent: number): string {
  return withSymbol(percent < 1 ? '<\u00a01' : formatAmount(percent, 'percent'), 'percent');
}
