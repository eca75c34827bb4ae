import { UNITS, type Unit } from './unit-table';

export const GRAVITY_UNITS = ['sg', 'plato', 'brix'] as const;
export const TEMP_UNITS = ['c', 'f'] as const;
export const VOLUME_UNITS = ['l', 'gal'] as const;
export const MASS_UNITS = ['kg', 'lb'] as const;

export type GravityUnit = (typeof GRAVITY_UNITS)[number];

/** All that is needed to show or read a number: the user's units and the device's conventions. */
export interface Units {
  gravityUnit: GravityUnit;
  tempUnit: (typeof TEMP_UNITS)[number];
  volumeUnit: (typeof VOLUME_UNITS)[number];
  massUnit: (typeof MASS_UNITS)[number];
  brixWCF: number;
  /** The mark that the device puts between thousands. */
  groupMark: string;
}

interface QuantityDefinition {
  /** The units that a typed suffix may name. */
  accepts: readonly Unit[];
  shownIn: (units: Units) => Unit;
}

function always(unit: Unit): QuantityDefinition {
  return { accepts: [unit], shownIn: () => unit };
}

const MASSES = ['kg', 'lb', 'g', 'oz'] as const;
const VOLUMES = ['l', 'gal', 'qt', 'ml', 'floz'] as const;

const QUANTITIES = {
  gravity: { accepts: GRAVITY_UNITS, shownIn: (u) => u.gravityUnit },
  temperature: { accepts: TEMP_UNITS, shownIn: (u) => u.tempUnit },
  volume: { accepts: VOLUMES, shownIn: (u) => u.volumeUnit },
  smallVolume: { accepts: VOLUMES, shownIn: (u) => (u.volumeUnit === 'l' ? 'ml' : 'floz') },
  mass: { accepts: MASSES, shownIn: (u) => u.massUnit },
  smallMass: { accepts: MASSES, shownIn: (u) => (u.massUnit === 'kg' ? 'g' : 'oz') },
  mashRatio: {
    accepts: ['lPerKg', 'qtPerLb'],
    shownIn: (u) => (u.massUnit === 'kg' ? 'lPerKg' : 'qtPerLb'),
  },
  pressure: { accepts: ['bar', 'psi'], shownIn: (u) => (u.massUnit === 'kg' ? 'bar' : 'psi') },
  abv: always('abv'),
  attenuation: always('wholePercent'),
  percent: always('percent'),
  srm: always('srm'),
  ebc: always('ebc'),
  grainColour: always('lovibond'),
  ibu: always('ibu'),
  extractYield: always('ppg'),
  boilTime: always('minutes'),
  co2: always('co2'),
  energy: always('kcal'),
  cells: always('billion'),
  pitchRate: always('pitchRate'),
  factor: always('factor'),
} satisfies Record<string, QuantityDefinition>;

export type Quantity = keyof typeof QUANTITIES;

export function unitOf(quantity: Quantity, units: Units): Unit {
  return QUANTITIES[quantity].shownIn(units);
}

export function symbolOf(quantity: Quantity, units: Units): string {
  return UNITS[unitOf(quantity, units)].symbol;
}

export function unitSpelled(quantity: Quantity, spelling: string): Unit | undefined {
  const accepts: readonly Unit[] = QUANTITIES[quantity].accepts;
  return accepts.find((unit) => UNITS[unit].spellings.includes(spelling));
}

/** A stored value as an unrounded amount of the current unit. */
export function toShown(quantity: Quantity, base: number, units: Units): number {
  return UNITS[unitOf(quantity, units)].fromBase(base, units.brixWCF);
}
