import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { CALCULATORS } from '@/libs/calculators/all';
import {
  control,
  dontSee,
  field,
  fill,
  launch,
  see,
  settle,
  switchUnits,
  tap,
} from '@/test/support/phone';

const gravities = (og: string, fg: string) => fill({ 'Original gravity': og, 'Final gravity': fg });
const weights = () => screen.getAllByLabelText('Weight');

async function add(noun: string, name: string, Weight: string) {
  await tap(`Add ${noun}`);
  await fill({ [`Search ${noun}s`]: name });
  await act(async () => fireEvent.press(screen.getAllByRole('radio', { name })[0]));
  await settle();
  await fill({ Weight });
}

test('acceptance 3: 1.050 to 1.010 is 5.3 % ABV and 80 % attenuation', async () => {
  await launch();
  await tap('Calculators', 'ABV');
  await gravities('1.050', '1.010');
  see('5.3 %', 'Apparent attenuation', '80 %');
});

test('acceptance 5: an FG above the OG is an error with no result, until the OG is raised', async () => {
  await launch('/calculators/abv');
  await gravities('1.050', '1.060');
  see('FG must not exceed OG. Enter 1.050 or less.');
  dontSee(/%/);
  expect(control('Use in batch')).toBeDisabled();

  await fill({ 'Original gravity': '1.070' });
  see('1.3 %');
  dontSee(/must not/);
});

test('acceptance 6: 20 L at 68 °F takes 123 g of dextrose to reach 2.4 vol', async () => {
  await launch('/calculators/priming');
  await fill({ 'Beer volume': '20', 'Peak temperature': '68', 'Target CO₂': '2.4' });
  see('Enter a number from 0 to 45 °C. No ferment peaks outside that.');
  await switchUnits('°F');
  await tap('Dextrose');
  see('123 g', '0.86 vol', 'CO₂ to add: 31 L');

  await fill({ 'Target CO₂': '0.5' });
  see('0 g', 'No sugar needed');
  await tap('Wheat 3.3');
  see('195 g', 'Ordinary bottles may burst');
});

test('every card opens its calculator, which has help and doesn’t scold', async () => {
  await launch('/calculators');
  for (const { title, summary } of CALCULATORS) {
    await tap(summary);
    expect(screen.queryByRole('alert')).toBeNull();
    dontSee('Check your figures');
    await tap(`Help: ${title}`);
    see('Formula', 'Worked example', 'Where it stops being reliable');
    await tap('Close', 'Back');
  }
});

test('an unknown id is not found', async () => {
  await launch('/calculators/constructor');
  see('Calculator not found');
});

test('ABV rounds a half up, and attenuation says why it has no value', async () => {
  await launch('/calculators/abv');
  await gravities('1.039', '0.999');
  see('5.3 %');
  await gravities('1.000', '1.000');
  see('0.0 %', '–', 'An OG of 1.000 holds no sugar to ferment.');
});

test('a half-typed number is not scolded until the field is left', async () => {
  await launch('/calculators/abv');
  await act(async () => fireEvent.changeText(field('Final gravity'), '0.9'));
  dontSee(/Enter a number/);
  await act(async () => fireEvent(field('Final gravity'), 'blur'));
  see(/Enter a number from 0.990 to 1.200/);
});

test('calories add up, and carbohydrate is never negative', async () => {
  await launch('/calculators/calories');
  await gravities('1.050', '1.010');
  see('165 kcal', '105 kcal', '60 kcal');
  await gravities('1.040', '0.990');
  see('127 kcal', '0 kcal');
});

test('a unit switch converts the open form, and the result stays the same quantity', async () => {
  await launch('/calculators/mash');
  await switchUnits('US gal', 'lb');
  await fill({ 'Grain weight': '10', 'Liquor-to-grain ratio': '1.25' });
  see('3.13 gal', '12.5 qt');
  await switchUnits('L', 'kg');
  see('11.83 L');
  expect(field('Grain weight')).toHaveDisplayValue('4.536');
  expect(field('Liquor-to-grain ratio')).toHaveDisplayValue('2.61');
});

test('a converter’s own scale keeps the digits and changes no setting', async () => {
  await launch('/calculators/temperature');
  await fill({ Temperature: '68' });
  see('154.4 °F');
  await tap('°F');
  see('20 °C', '68 °F');
  expect(control('Units: °C')).toBeEnabled();
});

test('inputs survive leaving the screen, and starting again can be undone', async () => {
  await launch('/calculators');
  await tap('Colour');
  await add('grain', 'Maris Otter', '5');
  await tap('Back', 'Colour');
  see('Maris Otter', '5 SRM');
  await tap('Start again');
  dontSee('Maris Otter', /SRM/);
  await tap('Undo');
  see('Maris Otter', '5 SRM');
});

test('colour has no result with no grains, and stops at 40+', async () => {
  await launch('/calculators/colour');
  see('Add a grain');
  dontSee(/SRM/);
  await add('grain', 'Black malt', '1');
  await add('grain', 'Home-toasted spelt', '2');
  await fill({ Colour: '10' });
  see('40+ SRM');

  await tap('Remove Black malt');
  see('Home-toasted spelt', '6 SRM', '13 EBC');
  expect(field('Weight')).toHaveDisplayValue('2');
  await tap('Remove Home-toasted spelt');
  dontSee(/SRM/);
});

test('sugar picked from the library bypasses mash efficiency', async () => {
  await launch('/calculators/efficiency');
  await add('grain', 'Table sugar (sucrose)', '1');
  see('1.019', 'nothing mashed');
});

test('a keystroke draws no other row again, even while there is an error', async () => {
  await launch('/calculators/bitterness');
  await fill({ 'Boil gravity': '1.050' });
  await add('hop', 'Admiral', '10');
  see('17 IBU', '16.8 IBU');
  await add('hop', 'Citra', '20');

  const { props } = weights()[0];
  for (const Weight of ['25', 'abc', '']) await fill({ Weight });
  await fill({ Weight: '30', 'Batch volume': '40' });
  see('8.4 IBU');
  expect(weights()[0].props).toBe(props);
});

test('the dock makes way for the keyboard', async () => {
  await launch('/calculators/abv');
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', event));
  dontSee('Use in batch');
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', event));
  see('Use in batch');
});
