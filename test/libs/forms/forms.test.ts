import { changedFields, withDraftFields } from '@/libs/forms/draft-fields';
import { visibleErrors } from '@/libs/forms/visible-errors';
import { batchFormSchema, blankBatch, brewAgain } from '@/libs/journal/batch-form';
import { readScore } from '@/libs/tasting/tasting-form';
import { aBatch, BREW_DATE, METRIC } from '@/test/support/records';

const schema = batchFormSchema(METRIC);
const blank = blankBatch(BREW_DATE, METRIC, {});
const sg = (text) => ({ text, unit: 'sg' });
const scolded = (fields, typingIn = null, submitted = false) =>
  Object.keys(visibleErrors(schema, { ...blank, ...fields }, { typingIn, submitted }));

describe('errors', () => {
  test('an empty field waits for the submit', () => {
    expect(scolded({ volumeL: null })).toEqual([]);
    expect(scolded({ volumeL: null }, null, true).sort()).toEqual(['name', 'volumeL']);
  });

  test.each(['1.050', '1050', '1,050'])('no keystroke on the way to %s is scolded', (whole) => {
    for (let length = 1; length <= whole.length; length++) {
      expect(scolded({ targetOg: sg(whole.slice(0, length)), targetFg: 1.01 }, 'targetOg')).toEqual(
        [],
      );
    }
  });

  test('a half-typed number is scolded once it is left', () => {
    expect(scolded({ targetOg: sg('10') })).toEqual(['targetOg']);
  });

  test('what no further digit can mend is shown at once', () => {
    expect(scolded({ targetOg: sg('48') }, 'targetOg')).toEqual(['targetOg']);
    expect(scolded({ targetOg: 1.05, targetFg: sg('1.06') }, 'targetFg')).toEqual(['targetFg']);
  });
});

test('a draft brings back mistakes, but nothing that a field can’t hold', () => {
  const draft = {
    name: ' ',
    targetOg: sg('abc'),
    status: 'drunk',
    hopIds: 7,
    brewDate: 'soon',
    extra: 1,
  };
  expect(changedFields(blank, withDraftFields(schema, blank, draft))).toEqual({
    name: ' ',
    targetOg: sg('abc'),
  });
});

test('a link can’t start a batch with a figure out of range', () => {
  const seeded = blankBatch(BREW_DATE, METRIC, {
    targetOg: '1.205',
    targetFg: '7',
    abv: 'x',
    styleId: 'none',
  });
  expect(seeded).toMatchObject({ targetOg: 1.205, targetFg: null, abv: null, styleId: null });
});

test.each([
  ['Mild', 'Mild #2'],
  ['Mild #9', 'Mild #10'],
  ['x'.repeat(60), 'x'.repeat(60)],
])('%s is brewed again as %s', (name, next) =>
  expect(brewAgain(aBatch({ name }), BREW_DATE).name).toBe(next),
);

test.each([
  [' 41 ', 41],
  ['41/50', 41],
  ['50', 50],
  ['0', null],
  ['51', null],
  ['40,5', null],
  ['4x', null],
  ['', null],
])('a score of %j is %j', (text, score) => expect(readScore(text)).toBe(score));
