import fc from 'fast-check';

import { ANY } from '@/libs/catalogue/filters';
import { STYLES, TEMPERATURE } from '@/libs/catalogue/shelves';
import { movedBy, movedTo, scaleOf, spanAt, thumbsOf } from '@/libs/catalogue/slider-scale';
import { yeastLibrary } from '@/libs/catalogue/yeasts';
import { METRIC, US } from '@/test/support/records';

const celsius = scaleOf(yeastLibrary().items, TEMPERATURE, METRIC);
const fahrenheit = scaleOf(yeastLibrary().items, TEMPERATURE, US);

test('a scale covers the data in round figures of the current unit', () => {
  expect(celsius).toEqual({ min: 7, max: 40, step: 1 });
  expect(fahrenheit).toEqual({ min: 44, max: 104, step: 1 });
  expect(scaleOf(STYLES.library().items, STYLES.facets.at(-1), METRIC)).toEqual({
    min: 1,
    max: 40,
    step: 1,
  });
});

test('thumbs at the ends set no limit', () => {
  expect(thumbsOf(ANY, TEMPERATURE, fahrenheit, US)).toEqual([44, 104]);
  expect(spanAt([44, 104], [12, 20], TEMPERATURE, fahrenheit, US)).toEqual(ANY);
});

test('moving one thumb in °F leaves the other exactly as it was set in °C', () => {
  for (let from = 8; from < 35; from++) {
    const span = [from, Infinity] as const;
    const thumbs = movedTo(thumbsOf(span, TEMPERATURE, fahrenheit, US), 1, 95, fahrenheit);
    expect(spanAt(thumbs, span, TEMPERATURE, fahrenheit, US)).toEqual([from, 35]);
  }
});

test('a step from between two stops lands on the next one', () => {
  expect(movedBy([64.4, 104], 0, 1, fahrenheit)).toEqual([65, 104]);
  expect(movedBy([64.4, 104], 0, -1, fahrenheit)).toEqual([64, 104]);
});

test('thumbs stay on stops of the scale and never cross', () => {
  const move = fc.tuple(
    fc.constantFrom(movedTo, movedBy),
    fc.constantFrom(0, 1),
    fc.oneof(fc.integer({ min: -50, max: 50 }), fc.double({ noNaN: true })),
  );
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const [low, high] = moves.reduce(
        (thumbs, [moved, end, by]) => moved(thumbs, end, by, celsius),
        [7, 40],
      );
      return low >= 7 && low <= high && high <= 40 && [low, high].every(Number.isInteger);
    }),
  );
});
