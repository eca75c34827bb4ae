import { toShown, unitOf, type Quantity, type Units } from './quantities';
import { roundTo } from './rounding';
import { UNITS, type Unit } from './unit-table';

/** Stands where a figure is unknown. */
export const DASH = '–';

/** An amount of a unit at that unit's precision, without its symbol. */
export function formatAmount(amount: number, unit: Unit, decimals = UNITS[unit].decimals): string {
  const rounded = roundTo(amount, decimals);
  return (UNITS[unit].padded ? rounded.toFixed(decimals) : String(rounded)).replace('-', '−');
}

/** Joins with a no-break space, so that a line never ends between a figure and its unit. */
export function withSymbol(digits: string, unit: Unit): string {
  const { symbol, bare } = UNITS[unit];
  return bare || !symbol ? digits : `${digits}\u00a0${symbol}`;
}

/** A stored value in the current unit, without its symbol: "11.9". */
export function formatDigits(quantity: Quantity, base: number, units: Units): string {
  return formatAmount(toShown(quantity, base, units), unitOf(quantity, units));
}

/** A stored value in the current unit: "1.048", "11.9 °P", "20 L", or a dash for none. */
export function format(quantity: Quantity, base: number | null, units: Units): string {
  if (base === null) return DASH;
  return withSymbol(formatDigits(quantity, base, units), unitOf(quantity, units));
}

/** A stored value in a given unit, whatever the current one is. Not for Brix, which needs a factor. */
export function formatIn(unit: Exclude<Unit, 'brix'>, base: number, decimals?: number): string {
  return withSymbol(formatAmount(UNITS[unit].fromBase(base, 1), unit, decimals), unit);
}

/** "18–26 °C", or one figure where both ends show the same. */
export function formatRange(quantity: Quantity, min: number, max: number, units: Units): string {
  const low = formatDigits(quantity, min, units);
  const high = formatDigits(quantity, max, units);
  const joint = low.startsWith('−') ? ' to ' : '–';
  return withSymbol(low === high ? low : low + joint + high, unitOf(quantity, units));
}

/** The size of a change between two stored values: "0.011", "2.7 °P". */
export function formatGap(quantity: Quantity, from: number, to: number, units: Units): string {
  const unit = unitOf(quantity, units);
  return withSymbol(formatAmount(Math.abs(shownChange(quantity, from, to, units)), unit), unit);
}

/** A change with its sign: "−0.011", "+0.3 °P". */
export function formatChange(quantity: Quantity, from: number, to: number, units: Units): string {
  const change = shownChange(quantity, from, to, units);
  const sign = change < 0 ? '−' : change > 0 ? '+' : '±';
  return sign + formatGap(quantity, from, to, units);
}

/** Subtracts the figures as shown, so that the sum on screen always adds up. */
function shownChange(quantity: Quantity, from: number, to: number, units: Units): number {
  const { decimals } = UNITS[unitOf(quantity, units)];
  const shown = (base: number): number => roundTo(toShown(quantity, base, units), decimals);
  return roundTo(shown(to) - shown(from), decimals);
}
