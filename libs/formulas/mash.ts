import { UNITS } from '@/libs/units/unit-table';

export const BOILING_C = 100;

/** Litres of water that hold as much heat as a kg of grain: John Palmer's 0.2 qt/lb. */
export const GRAIN_HEAT = UNITS.qtPerLb.toBase(0.2, 1);

/** How hot the water must be for the mash to settle at its target. The ratio is in L/kg. */
export function strikeTemperature(ratio: number, grainC: number, targetC: number): number {
  return (GRAIN_HEAT / ratio) * (targetC - grainC) + targetC;
}

interface Infusion {
  grainKg: number;
  mashLitres: number;
  mashC: number;
  targetC: number;
  /** Must be above the target. */
  waterC: number;
}

/** Litres of hot water that raise a mash to its next rest. */
export function infusionLitres({ grainKg, mashLitres, mashC, targetC, waterC }: Infusion): number {
  return (Math.max(0, targetC - mashC) * (GRAIN_HEAT * grainKg + mashLitres)) / (waterC - targetC);
}
