import { UNITS } from '@/libs/units/unit-table';

/** Grams that add one volume of CO₂ to a litre of beer. */
export const PRIMING_FACTORS = { dextrose: 4.0, sucrose: 3.8, dme: 5.3 };

/** Where the residual CO₂ parabola turns upward, which real beer never does. */
const TURNING_POINT_F = 0.050062 / (2 * 0.00026555);

/** Volumes of CO₂ that stay in a beer after its warmest moment. */
export function residualCo2(peakC: number): number {
  const t = Math.min(UNITS.f.fromBase(peakC, 1), TURNING_POINT_F);
  return 3.0378 - 0.050062 * t + 0.00026555 * t ** 2;
}

/** What a beer lacks of its target: litres of CO₂, and the kg of sugar that make them. */
export function priming(
  litres: number,
  peakC: number,
  targetVol: number,
  sugar: keyof typeof PRIMING_FACTORS,
): { co2Litres: number; sugarKg: number } {
  const co2Litres = Math.max(0, targetVol - residualCo2(peakC)) * litres;
  return { co2Litres, sugarKg: (co2Litres * PRIMING_FACTORS[sugar]) / 1000 };
}

/** The gauge pressure in bar that holds a beer at `vol`, by the usual fit to the carbonation table. */
export function kegPressure(tempC: number, vol: number): number {
  const t = UNITS.f.fromBase(tempC, 1);
  const psi =
    -16.6999 -
    0.0101059 * t +
    0.00116512 * t ** 2 +
    0.173354 * t * vol +
    4.24267 * vol -
    0.0684226 * vol ** 2;
  return UNITS.psi.toBase(Math.max(0, psi), 1);
}
