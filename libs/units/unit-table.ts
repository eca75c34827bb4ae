import { platoToSg, sgToPlato } from './gravity-scales';

export const LITRES_PER_GALLON = 3.785411784;
export const KG_PER_POUND = 0.45359237;
const BAR_PER_PSI = 0.0689475729;

interface UnitDefinition {
  symbol: string;
  /** What people type or paste after a number, in lower case with no spaces or degree sign. */
  spellings: string[];
  decimals: number;
  /** Whether trailing zeros stay: "1.050" and "5.0 %", but "20 L". */
  padded?: boolean;
  /** Whether a figure stands without its symbol in running text. */
  bare?: boolean;
  toBase: (amount: number, brixWCF: number) => number;
  fromBase: (base: number, brixWCF: number) => number;
}

function scaled(
  symbol: string,
  decimals: number,
  inBase = 1,
  spellings: string[] = [],
): UnitDefinition {
  return {
    symbol,
    spellings: [symbol.toLowerCase().replace(/[°\s]/g, ''), ...spellings],
    decimals,
    toBase: (amount) => amount * inBase,
    fromBase: (base) => base / inBase,
  };
}

const TABLE = {
  sg: { ...scaled('SG', 3, 1, ['og', 'fg']), padded: true, bare: true },
  plato: { ...scaled('°P', 1, 1, ['plato']), padded: true, toBase: platoToSg, fromBase: sgToPlato },
  brix: {
    ...scaled('°Bx', 1, 1, ['brix', '%brix']),
    padded: true,
    toBase: (brix, wcf) => platoToSg(brix / wcf),
    fromBase: (sg, wcf) => sgToPlato(sg) * wcf,
  },
  c: scaled('°C', 1, 1, ['celsius']),
  f: {
    ...scaled('°F', 1, 1, ['fahrenheit']),
    toBase: (f) => (f - 32) / 1.8,
    fromBase: (c) => c * 1.8 + 32,
  },
  l: scaled('L', 2, 1, ['litre', 'litres', 'liter', 'liters', 'ltr']),
  gal: scaled('gal', 2, LITRES_PER_GALLON, ['gallon', 'gallons', 'gals', 'usgal']),
  qt: scaled('qt', 1, LITRES_PER_GALLON / 4, ['qts', 'quart', 'quarts']),
  ml: scaled('mL', 0, 0.001),
  floz: scaled('fl oz', 1, LITRES_PER_GALLON / 128, ['oz']),
  kg: scaled('kg', 3, 1, ['kgs', 'kilo', 'kilos']),
  lb: scaled('lb', 2, KG_PER_POUND, ['lbs', 'pound', 'pounds']),
  g: scaled('g', 1, 0.001, ['gram', 'grams']),
  oz: scaled('oz', 2, KG_PER_POUND / 16, ['ounce', 'ounces']),
  lPerKg: scaled('L/kg', 2),
  qtPerLb: scaled('qt/lb', 2, LITRES_PER_GALLON / 4 / KG_PER_POUND),
  bar: { ...scaled('bar', 2), padded: true },
  psi: { ...scaled('psi', 1, BAR_PER_PSI), padded: true },
  abv: { ...scaled('%', 1, 1, ['abv', '%abv']), padded: true },
  wholePercent: scaled('%', 0),
  percent: scaled('%', 1),
  srm: scaled('SRM', 0),
  ebc: scaled('EBC', 0),
  lovibond: scaled('°L', 1, 1, ['lovibond']),
  ibu: scaled('IBU', 0),
  ppg: scaled('PPG', 1),
  minutes: scaled('min', 0, 1, ['mins', 'minute', 'minutes']),
  co2: scaled('vol', 2, 1, ['vols', 'volumes']),
  kcal: scaled('kcal', 0),
  billion: scaled('billion', 0, 1, ['b', 'bn']),
  pitchRate: scaled('million/mL/°P', 2, 1, ['million']),
  factor: scaled('', 3),
} satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof TABLE;

/** Every unit, and how it converts to its quantity's base: SG, °C, L, kg, L/kg or bar. */
export const UNITS: Record<Unit, UnitDefinition> = TABLE;
