import { screen } from '@testing-library/react-native';
import { Linking, processColor } from 'react-native';

import { device } from '@/test/stand-ins/device';
import { contrast } from '@/test/support/contrast';
import { addPhoto, addReading, newBatch } from '@/test/support/journal-steps';
import { control, dontSee, fill, launch, see, switchUnits, tap } from '@/test/support/phone';
import { aLog, onDay, readingsOn } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';
import { PALETTES } from '@/theme/colors';

test('acceptance 1: a fresh install is empty', async () => {
  await launch();
  see('No batches yet');
  expect(control('New batch')).toBeEnabled();
  expect(await stored('batches')).toEqual([]);
});

test('acceptance 4: 12.0 °P is stored as SG and shown as 1.048', async () => {
  await store(aLog());
  await launch();
  await tap('Settings', 'Plato', 'Batches', 'Harbour Light');
  await addReading('12.0');
  see('12.0 °P');

  const [reading] = await stored('readings');
  expect(reading).toMatchObject({ sg: expect.closeTo(1.04838, 5), rawValue: 12, rawUnit: 'plato' });

  await switchUnits('SG');
  see('1.048');
  dontSee(/°P/);
  expect(await stored('readings')).toEqual([reading]);
});

test.each(['Target OG', 'Measured OG', 'a reading'])(
  'acceptance 7: 1.030 on day 5 and 1.029 on day 8 is stalled, with 1.060 as %s',
  async (source) => {
    await launch();
    // The brew date is left at today, which is day 20 of onDay's calendar.
    await newBatch(source === 'a reading' ? {} : { [source]: '1.060' });
    await tap('Move on to Brewing', 'Move on to Fermenting');
    if (source === 'a reading') await addReading('1.060');
    await addReading('1.030', onDay(25));
    dontSee(/stalled/);
    await addReading('1.029', onDay(28));
    see('Fermentation looks stalled', /^Down 0.001 in 3 days, at 52 % attenuation/, 'What to try');
    await tap('Back');
    see('Stalled');
  },
);

test('acceptance 8: a batch with two photos is created, edited and deleted', async () => {
  await launch();
  await newBatch({ Name: 'Night Shift' });
  await addPhoto('Camera', 'Mash in');
  await addPhoto('Library', 'First pour');
  expect(device.photoFiles()).toHaveLength(2);
  await tap('Back');
  see('Night Shift', 'All 1');

  await tap('Night Shift', 'Edit batch');
  await fill({ Name: 'Day Shift' });
  await tap('Save batch', 'Back');
  see('Day Shift');
  dontSee('Night Shift');

  await tap('Day Shift', 'More actions', 'Delete batch', 'Delete for good');
  see('No batches yet');
  expect(device.photoFiles()).toEqual([]);
  expect(await stored('photos')).toEqual([]);
});

test('acceptance 9: every tab works with no network, and none waits', async () => {
  const network = jest.fn();
  Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });
  await store(aLog({}, readingsOn({ 0: 1.05, 3: 1.03 })));
  await launch();
  for (const tab of ['Styles', 'Ingredients', 'Calculators', 'Settings', 'Batches']) {
    await tap(tab);
    expect(control(tab)).toBeSelected();
    expect(screen.queryAllByRole(/progressbar|alert/)).toEqual([]);
    dontSee(/ran into a problem|not found|won’t open|loading/i);
  }
  expect(network).not.toHaveBeenCalled();
});

test.each(['denied', 'will-deny'] as const)(
  'acceptance 10: with the camera %s, Add photo explains and the batch stays editable',
  async (camera) => {
    device.camera = camera;
    const openSettings = jest.mocked(Linking.openSettings).mockClear().mockResolvedValue();
    await store(aLog());
    await launch('/batches/batch');
    await tap('Add photo');
    if (camera === 'will-deny') await tap('Camera');
    see('Camera access is off', /needs the camera only to take photos/);
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await tap('Cancel', 'Edit batch');
    await fill({ Name: 'Still mine' });
    await tap('Save batch');
    see('Still mine');
  },
);

test('acceptance 11: the chart is legible in the dark theme', async () => {
  await store(aLog({ targetFg: 1.012, styleId: 'american-ipa' }, readingsOn({ 0: 1.06, 4: 1.03 })));
  await launch();
  await tap('Settings', 'Dark', 'Batches', 'Harbour Light');

  const chart = screen.getByRole('img', { name: /^Fermentation chart/ });
  const hex = (colour) => `#${(colour & 0xffffff).toString(16).padStart(6, '0')}`;
  const labels = chart
    .findAllByType('Text')
    .map(({ props }) => Object.assign({}, ...props.style.flat(3)).color);
  const lines = chart
    .findAllByType('RNSVGPath')
    .map(({ props }) => props.stroke?.payload)
    .filter((stroke) => stroke && hex(stroke) !== hex(processColor(PALETTES.dark.divider)));

  expect(labels.length).toBeGreaterThan(6);
  expect(lines.length).toBeGreaterThan(3);
  for (const label of labels) expect(contrast(label, PALETTES.dark.surface)).toBeGreaterThan(4.5);
  for (const line of lines) expect(contrast(hex(line), PALETTES.dark.surface)).toBeGreaterThan(3);
});
