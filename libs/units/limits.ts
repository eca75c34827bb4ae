import { formatAmount, withSymbol } from './format';
import type { Quantity } from './quantities';
import { exceeds, roundTo } from './rounding';
import { UNITS, type Unit } from './unit-table';

/** What a number field takes. Bounds are in the quantity's base unit. */
export interface Limits {
  quantity: Quantity;
  min: number;
  max: number;
  /** The minimum itself is refused. */
  aboveMin?: boolean;
  /** Bounds that a unit has in its own right, in place of converted ones. */
  inUnit?: Partial<Record<Unit, Bounds>>;
  /** A sentence that follows the range in an error, to say why it ends there. */
  why?: string;
}

type Bounds = readonly [min: number, max: number];

export const GRAVITY: Limits = {
  quantity: 'gravity',
  min: 0.99,
  max: 1.2,
  inUnit: { plato: [0, 45], brix: [0, 45] },
};
export const TEMPERATURE: Limits = { quantity: 'temperature', min: -10, max: 105 };
export const HYDROMETER_TEMPERATURE: Limits = { quantity: 'temperature', min: 0, max: 60 };
export const VOLUME: Limits = { quantity: 'volume', min: 0, max: 2000, aboveMin: true };
export const ABV: Limits = { quantity: 'abv', min: 0, max: 30 };
export const SRM: Limits = { quantity: 'srm', min: 0, max: 200 };

function boundsIn(limits: Limits, unit: Unit): Bounds {
  const { fromBase } = UNITS[unit];
  return limits.inUnit?.[unit] ?? [fromBase(limits.min, 1), fromBase(limits.max, 1)];
}

export function isWithin(amount: number, unit: Unit, limits: Limits): boolean {
  const [min, max] = boundsIn(limits, unit);
  return (limits.aboveMin ? exceeds(amount, min) : !exceeds(min, amount)) && !exceeds(amount, max);
}

/** Whether a stored value could have been typed, in any unit. 45 °P is past SG's own range. */
export function acceptsBase(base: number, limits: Limits): boolean {
  const ownUnits = Object.keys(limits.inUnit ?? {}) as Unit[];
  const inOwnUnit = (unit: Unit): boolean => isWithin(UNITS[unit].fromBase(base, 1), unit, limits);
  return Number.isFinite(base) && (isWithin(base, 'factor', limits) || ownUnits.some(inOwnUnit));
}

/** "from 0.990 to 1.200". The ends are rounded inwards, so both can be typed as shown. */
export function describeLimits(limits: Limits, unit: Unit): string {
  const [min, max] = boundsIn(limits, unit);
  const { decimals } = UNITS[unit];
  const inward = (bound: number, direction: 1 | -1): string => {
    const rounded = roundTo(bound, decimals);
    const outside = exceeds(direction * bound, direction * rounded);
    return formatAmount(outside ? rounded + direction * 10 ** -decimals : rounded, unit);
  };
  const low = inward(min, 1);
  const high = withSymbol(inward(max, -1), unit);
  return limits.aboveMin ? `above ${low} and at most ${high}` : `from ${low} to ${high}`;
}

export function goesBelowZero(limits: Limits, unit: Unit): boolean {
  return boundsIn(limits, unit)[0] < 0;
}
