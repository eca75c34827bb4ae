import { control, dontSee, field, fill, launch, see, tap } from '@/test/support/phone';
import { aLog, readingsOn } from '@/test/support/records';
import { failing, store, stored } from '@/test/support/storage';

async function offerAbv() {
  await launch('/calculators/abv');
  await fill({ 'Original gravity': '1.090', 'Final gravity': '1.020' });
  see('9.2 %');
  await tap('Use in batch');
}

test('1.090 to 1.020 is 9.2 % in the calculator, the list and the detail', async () => {
  await store(aLog({ measuredOg: 1.085 }));
  await offerAbv();
  await tap('OG and FG', 'Harbour Light');
  see('Measured OG now', '1.085', '1.090', 'Measured FG now', 'Not set', '1.020');
  expect(await stored('batches')).toMatchObject([{ measuredOg: 1.085 }]);

  await tap('Save to batch');
  expect(await stored('batches')).toMatchObject([
    { measuredOg: 1.09, measuredFg: 1.02, targetOg: null, abv: null },
  ]);
  await tap('Back', 'Batches');
  see('9.2 %');
  await tap('Harbour Light');
  see('9.2 %');
});

test('with no batches, it offers to start one', async () => {
  await offerAbv();
  await tap('OG and FG', 'Start a new batch');
  expect(field('Target OG')).toHaveDisplayValue('1.090');
  expect(field('Target FG')).toHaveDisplayValue('1.020');
});

test('an FG above the batch’s OG can’t be saved', async () => {
  await store(aLog({ status: 'planned', targetOg: 1.04 }));
  await launch('/calculators/gravity');
  await fill({ Gravity: '1.050' });
  await tap('Use in batch', 'Harbour Light', 'FG');
  see('FG must not exceed OG');
  expect(control('Save to batch')).toBeDisabled();
  await tap('OG', 'Save to batch');
  expect(await stored('batches')).toMatchObject([{ targetOg: 1.05, targetFg: null }]);
});

test('a full disk is shown in the sheet, and the save can be tried again', async () => {
  await store(aLog());
  await offerAbv();
  await tap('Harbour Light');
  const mend = failing(/./, 'database or disk is full');
  await tap('Save to batch');
  see('Not enough storage to save');
  mend();
  await tap('Save to batch');
  see('ABV saved to Harbour Light');
  expect(await stored('batches')).toMatchObject([{ abv: expect.closeTo(9.1875, 6) }]);
});

test('inputs are filled from a batch, and that can be undone', async () => {
  await store(aLog({}, readingsOn({ 0: 1.05, 9: 1.01 })));
  await launch('/calculators/abv');
  await fill({ 'Original gravity': '1.07' });
  await tap('Fill from batch', 'Harbour Light');
  see('5.3 %', 'Filled original gravity and final gravity from Harbour Light');
  await tap('Undo');
  dontSee('5.3 %');
  expect(field('Original gravity')).toHaveDisplayValue('1.07');
  expect(field('Final gravity')).toHaveDisplayValue('');
});
