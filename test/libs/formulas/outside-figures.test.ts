// Expected values are the named source's. The tolerances are ours.
import { abv } from '@/libs/formulas/alcohol';
import { apparentAttenuation, realAttenuation, realExtract } from '@/libs/formulas/attenuation';
import { hopUtilisation, tinsethIbu } from '@/libs/formulas/bitterness';
import { calories } from '@/libs/formulas/calories';
import { kegPressure, priming, residualCo2 } from '@/libs/formulas/carbonation';
import { maltColourUnits, moreySrm, srmToEbc } from '@/libs/formulas/colour';
import { expectedOg, mashEfficiency, volumeAtGravity } from '@/libs/formulas/extract';
import { temperatureCorrectedSg } from '@/libs/formulas/hydrometer';
import { infusionLitres, strikeTemperature } from '@/libs/formulas/mash';
import { cellsToPitch } from '@/libs/formulas/pitch';
import { alcoholCorrectedSg } from '@/libs/formulas/refractometer';
import { platoToSg, sgToPlato } from '@/libs/units/gravity-scales';
import { UNITS, type Unit } from '@/libs/units/unit-table';

const from = (unit: Unit, amount: number, wcf = 1) => UNITS[unit].toBase(amount, wcf);
const to = (unit: Unit, base: number) => UNITS[unit].fromBase(base, 1);
const psi = (f: number, vol: number) => to('psi', kegPressure(from('f', f), vol));
const refracted = (original: number, now: number, wcf: number) =>
  sgToPlato(alcoholCorrectedSg(from('brix', original, wcf), from('brix', now, wcf)));

const BILL = [
  { kg: from('lb', 9), ppg: 36 },
  { kg: from('lb', 1), ppg: 32 },
];
const STEP = {
  grainKg: from('lb', 8),
  mashLitres: from('qt', 8),
  mashC: from('f', 104),
  targetC: from('f', 140),
  waterC: from('f', 210),
};
const CRYSTAL = [{ kg: from('lb', 1), lovibond: 30 }];

const SOURCES: Record<
  string,
  [what: string, ours: number | null, theirs: number, within: number][]
> = {
  'the tests of chrisgilmerproj/brewday@fd8251e': [
    ['ABV', abv(1.057, 1.013), 5.78, 0.01],
    ['apparent attenuation', apparentAttenuation(1.06, 1.01), 83, 0.5],
    // Its Balling factor varies with the OG.
    ['real extract', realExtract(1.06, 1.01), 4.88, 0.15],
    ['real attenuation', realAttenuation(1.06, 1.01), 67, 1],
    ['Morey colour', moreySrm(maltColourUnits(CRYSTAL, from('gal', 5.5))), 4.78, 0.005],
    ['EBC', srmToEbc(3), 5.91, 0.005],
    ['Fahrenheit', to('f', 100), 212, 1e-9],
    [
      'strike temperature',
      to('f', strikeTemperature(from('qtPerLb', 1), from('f', 70), from('f', 104))),
      110.8,
      0.005,
    ],
    ['step infusion', to('qt', infusionLitres(STEP)), 4.94, 0.005],
    ['hydrometer', temperatureCorrectedSg(1.05, from('f', 70), from('f', 59)), 1.051, 0.0005],
    ['dilution', volumeAtGravity(3, 1.05, 1.015), 10, 1e-6],
    ['cells to pitch', cellsToPitch(1.5, 21, 1.05), 390.21, 0.5],
  ],
  'the tests of drodil/rustybeer@ed52b84': [
    ['calories', calories(1.054, 1.01, 0.355).total, 178.8962, 0.001],
    ['utilisation at 0 min', hopUtilisation(1.05, 0), 0, 0.001],
    ['utilisation at 60 min', hopUtilisation(1.05, 60), 0.231, 0.001],
    ['utilisation in strong wort', hopUtilisation(1.13, 120), 0.123, 0.001],
    ['IBU', tinsethIbu({ kg: 0.028, alpha: 6.4, minutes: 45 }, 20, 1.05), 18.9723, 0.001],
  ],
  'the tests of m-schmidt/Refracto@93685f0': [
    ['1.010 in Plato', sgToPlato(1.01), 2.6, 0.1],
    ['1.050 in Plato', sgToPlato(1.05), 12.4, 0.1],
    ['1.100 in Plato', sgToPlato(1.1), 23.8, 0.1],
  ],
  'the USDA sucrose table in Brewtarget/brewtarget@ae53688b': [
    ['5 °P', platoToSg(5), 1.01968, 0.0002],
    ['12 °P', platoToSg(12), 1.04837, 0.0002],
    ['20 °P', platoToSg(20), 1.08297, 0.0002],
    ['30 °P', platoToSg(30), 1.12913, 0.0002],
  ],
  'Brewer’s Friend, quoted in vitotai/BrewPiLess#106': [
    ['a cold sample', temperatureCorrectedSg(1.001, 5, 20), 1, 0.0009],
  ],
  'hbd.org/ddraper/priming.html': [
    ['residual CO₂ at 0 °C', residualCo2(0), 1.7, 0.03],
    ['residual CO₂ at 10 °C', residualCo2(10), 1.2, 0.03],
    ['residual CO₂ at 20 °C', residualCo2(20), 0.88, 0.03],
  ],
  'the tests of homebrewing/brauhausjs@99fccc1': [
    ['priming sugar', to('g', priming(18.927, 23, 2.5, 'dextrose').sugarKg), 130, 2],
  ],
  'brewery.org/library/CO2charts.html': [
    ['2 vol at 32 °F', psi(32, 2), 3.5, 0.06],
    ['2.5 vol at 40 °F', psi(40, 2.5), 12.3, 0.06],
    ['2.4 vol at 68 °F', psi(68, 2.4), 26.1, 0.06],
  ],
  'terrencetheblack.com/forum/viewtopic.php?p=289811': [
    ['mash efficiency', mashEfficiency(BILL, from('gal', 5.5), 1.05), 77.24, 0.01],
    ['expected OG', expectedOg(BILL, from('gal', 5.5), 77.24), 1.05, 0.0001],
  ],
  'the measured ferments in aschet/brauartikel@540eaf4': [
    ['17 to 13.2 °Bx', refracted(17, 13.2, 1), 10.8, 1],
    ['17 to 10.4 °Bx', refracted(17, 10.4, 1), 6.7, 1],
    ['17 to 9.4 °Bx', refracted(17, 9.4, 1), 4.9, 1],
    ['17 to 8.6 °Bx', refracted(17, 8.6, 1), 3.6, 1],
    ['13.8 to 11.8 °Bx', refracted(13.8, 11.8, 1.03), 10.7, 1],
    ['13.8 to 8.5 °Bx', refracted(13.8, 8.5, 1.03), 5.6, 1],
    ['13.8 to 7.1 °Bx', refracted(13.8, 7.1, 1.03), 2.9, 1],
  ],
};

describe.each(Object.entries(SOURCES))('against %s', (_source, figures) => {
  test.each(figures)('%s', (_what, ours, theirs, within) => {
    expect(Math.abs(ours - theirs)).toBeLessThanOrEqual(within);
  });
});
