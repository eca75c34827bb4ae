import fc from 'fast-check';

import { residualCo2 } from '@/libs/formulas/carbonation';
import { expectedOg, mashEfficiency, volumeAtGravity } from '@/libs/formulas/extract';
import { GRAIN_HEAT, infusionLitres, strikeTemperature } from '@/libs/formulas/mash';
import { UNITS } from '@/libs/units/unit-table';

const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);

test.each(Object.entries(UNITS))('%s converts there and back', (_name, { toBase, fromBase }) => {
  fc.assert(
    fc.property(between(-10, 45), between(0.9, 1.2), (amount, wcf) => {
      expect(fromBase(toBase(amount, wcf), wcf)).toBeCloseTo(amount, 9);
    }),
  );
});

test('residual CO₂ never rises with temperature', () => {
  fc.assert(
    fc.property(between(0, 45), between(0, 45), (one, other) => {
      expect(residualCo2(Math.max(one, other))).toBeLessThanOrEqual(
        residualCo2(Math.min(one, other)),
      );
    }),
  );
});

test('more water always means a lower gravity', () => {
  fc.assert(
    fc.property(
      between(1, 2000),
      between(1.001, 1.2),
      between(1.001, 1.2),
      (litres, sg, target) => {
        fc.pre(sg !== target);
        expect(volumeAtGravity(litres, sg, target) > litres).toBe(target < sg);
      },
    ),
  );
});

test('strike water and an infusion give up just the heat that the mash gains', () => {
  fc.assert(
    fc.property(
      between(2, 6),
      between(0, 30),
      between(40, 55),
      between(60, 78),
      (ratio, grainC, mashC, targetC) => {
        const strike = strikeTemperature(ratio, grainC, mashC);
        const added = infusionLitres({
          grainKg: 1,
          mashLitres: ratio,
          mashC,
          targetC,
          waterC: 100,
        });
        const heat = GRAIN_HEAT * grainC + ratio * strike + added * 100;
        expect(heat / (GRAIN_HEAT + ratio + added)).toBeCloseTo(targetC, 9);
      },
    ),
  );
});

test('efficiency is the inverse of expected OG, and sugar bypasses it', () => {
  fc.assert(
    fc.property(between(1, 10), between(0, 2), between(10, 100), (grainKg, sugarKg, efficiency) => {
      const sugar = { kg: sugarKg, ppg: 46, dissolves: true };
      const bill = [{ kg: grainKg, ppg: 37 }, sugar];
      expect(mashEfficiency(bill, 20, expectedOg(bill, 20, efficiency))).toBeCloseTo(efficiency, 6);
      expect(expectedOg([sugar], 20, efficiency)).toBeCloseTo(
        1 + (8.3454 * 46 * sugarKg) / 20_000,
        6,
      );
    }),
  );
});
