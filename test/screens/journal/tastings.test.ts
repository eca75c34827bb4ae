import { dontSee, fill, launch, pickDate, see, tap } from '@/test/support/phone';
import { aLog, aTasting } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';

beforeEach(async () => {
  await store(aLog({}, [], [aTasting({ date: '2027-03-15', score: 36 })]));
  await launch('/batches/batch');
});

test('a tasting is saved with its band, the beer’s age and the change since the last', async () => {
  const notes = {
    Aroma: 'Toffee',
    Appearance: 'Copper',
    Flavour: 'Biscuit',
    Mouthfeel: 'Light',
    Overall: 'Again',
  };
  await tap('Add tasting note');
  see(/^Swirl and sniff/);
  await fill({ Score: '51', ...notes });
  await tap('Save tasting');
  see('Enter a whole number from 1 to 50.');

  await fill({ Score: '41' });
  await pickDate('Date', '2027-04-19T12:00');
  await tap('Save tasting');
  see(
    'Excellent · 41 of 50',
    '19 Apr · 7 weeks from brew day',
    'Up 5 since 15 Mar',
    ...Object.values(notes),
  );
  expect((await stored('tastings'))[1]).toMatchObject({
    date: '2027-04-19',
    score: 41,
    flavor: 'Biscuit',
  });
});

test('a tasting can be edited, deleted and brought back', async () => {
  await tap(/^Very good/);
  await fill({ Score: '25' });
  await tap('Save tasting', /^Good/, 'Delete tasting');
  dontSee(/of 50/);
  await tap('Undo');
  expect(await stored('tastings')).toMatchObject([{ id: 'tasting', score: 25 }]);
});
