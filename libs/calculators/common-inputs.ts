import { GRAVITY, VOLUME, type Limits } from '@/libs/units/limits';

import type { NumberInput } from './declaration';

type Options = Omit<NumberInput, 'kind' | 'label' | 'limits' | 'optional'>;

export function number(label: string, limits: Limits, options?: Options): NumberInput {
  return { kind: 'number', label, limits, ...options };
}

export function optional(input: NumberInput): NumberInput & { optional: true } {
  return { ...input, optional: true };
}

/** A gravity with some sugar in it. */
export const WORT: Limits = { ...GRAVITY, min: 1, aboveMin: true };
export const GRAIN_MASS: Limits = { quantity: 'mass', min: 0, max: 1000, aboveMin: true };
export const MASH_TEMPERATURE: Limits = { quantity: 'temperature', min: 10, max: 90 };
export const SERVING: Limits = { quantity: 'smallVolume', min: 0.05, max: 5 };

export const USUAL_VOLUME = { l: 20, gal: 5 };

export const BATCH_VOLUME = number('Batch volume', VOLUME, {
  start: USUAL_VOLUME,
  fromBatch: 'volume',
});

export const TARGET_CO2 = number(
  'Target CO₂',
  { quantity: 'co2', min: 0, max: 5, aboveMin: true },
  {
    start: 2.4,
    presets: { Cask: 1.5, Stout: 2, 'Most ales': 2.4, Lager: 2.6, Belgian: 3, Wheat: 3.3 },
  },
);
