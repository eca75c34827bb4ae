import { formatAmount, withSymbol } from './format';
import { describeLimits, GRAVITY, isWithin, type Limits } from './limits';
import { parseNumber, type TypedNumber } from './parse-number';
import { unitSpelled } from './quantities';
import { roundTo } from './rounding';
import type { Unit } from './unit-table';

export interface Amount {
  amount: number;
  unit: Unit;
}

/**
 * Reads typed text as an amount, checked in the unit it was typed in. That is the field's unit,
 * unless the text names another ("68 F").
 */
export function readAmount(
  text: string,
  fieldUnit: Unit,
  limits: Limits,
  groupMark: string,
): Amount | { error: string } {
  const typed = parseNumber(text, groupMark);
  const unit = typed?.suffix ? unitSpelled(limits.quantity, typed.suffix) : fieldUnit;
  const range = `Enter a number ${describeLimits(limits, unit ?? fieldUnit)}.`;
  if (!typed || !unit) return { error: range };

  if (unit === 'sg') return readSg(typed, limits, range);
  if (limits.quantity === 'gravity') return readDegrees(typed, unit, limits, range);

  const { amount, asThousands } = typed;
  // Nobody means a thousand in a field that stops short of a hundred, such as the Brix factor.
  if (asThousands !== null && isWithin(100, unit, limits)) {
    const decimal = String(amount).replace('.', groupMark === '.' ? ',' : '.');
    return { error: `This could mean ${asThousands} or ${decimal}. Type one of those.` };
  }
  if (isWithin(amount, unit, limits)) return { amount, unit };
  return { error: limits.why ? `${range} ${limits.why}` : range };
}

function readSg(
  { amount }: TypedNumber,
  limits: Limits,
  range: string,
): Amount | { error: string } {
  // Brewers say "ten forty-eight" and often type it that way.
  const sg = isWithin(amount / 1000, 'sg', GRAVITY) ? roundTo(amount / 1000, 6) : amount;
  if (isWithin(sg, 'sg', limits)) return { amount: sg, unit: 'sg' };

  const guesses: string[] = [];
  if (Number.isInteger(sg) && sg > 1 && isWithin(1 + sg / 1000, 'sg', limits)) {
    guesses.push(formatAmount(1 + sg / 1000, 'sg'));
  }
  if (sg > GRAVITY.max && sg < 2) guesses.push(formatAmount(1 + (sg - 1) / 10, 'sg'));
  if (sg >= 2 && isWithin(sg, 'plato', limits)) guesses.push(withSymbol(String(sg), 'plato'));
  return { error: guesses.length ? `${range} Did you mean ${guesses.join(' or ')}?` : range };
}

function readDegrees(
  { amount, fraction, suffix }: TypedNumber,
  unit: Unit,
  limits: Limits,
  range: string,
): Amount | { error: string } {
  if (amount < 0) return { error: `${range} For a gravity below zero, enter it as SG.` };
  const looksLikeSg =
    isWithin(amount / 1000, 'sg', GRAVITY) ||
    (fraction.length >= 3 && isWithin(amount, 'sg', GRAVITY));
  if (looksLikeSg && !suffix) return { error: `That looks like SG. ${range} Or switch to SG.` };
  return isWithin(amount, unit, limits) ? { amount, unit } : { error: range };
}
