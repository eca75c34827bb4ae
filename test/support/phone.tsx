// Drives the whole app as its user does: by what is written on the screen.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';

import { App } from '@/app/App';
import { DateTimePickerAndroid } from '@/test/stand-ins/datetimepicker';
import { device } from '@/test/stand-ins/device';

type Words = string | RegExp;

/** Lets a moment pass: storage answers, and debounces and deferred drawing run. */
export async function settle(ms = 300) {
  for (let round = 0; round < 3 || device.slowWork.size > 0; round++) {
    await act(async () => {
      await Promise.allSettled(device.slowWork);
      await jest.advanceTimersByTimeAsync(ms / 3);
    });
  }
}

/** Starts the app, from a `gylebook://` link if a path is given. */
export async function launch(path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `gylebook:/${path}` : null);
  render(<App />);
  await settle();
}

/** Kills the app, with no chance to save anything more, and starts it again. */
export async function relaunch(path?: string) {
  device.kill();
  device.dead = true;
  screen.unmount();
  await settle();
  device.dead = false;
  await launch(path);
}

/** The control with this name, in the dialog or sheet if one is open. */
export function control(name: Words) {
  const role = /^(button|link|tab|radio|checkbox|switch)$/;
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return (modal ? within(modal) : screen).getAllByRole(role, { name }).at(-1);
}

export async function tap(...names: Words[]) {
  for (const name of names) {
    await act(async () => void fireEvent.press(control(name)));
    await settle();
  }
}

export const field = (label: string) =>
  screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');

/** Types into fields by label, leaving each when done. */
export async function fill(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    await act(async () => fireEvent.changeText(field(label), text));
    await act(async () => fireEvent(field(label), 'blur'));
  }
  await settle();
}

/** Picks a date, or a date and time, in the platform's picker. Returns what the picker opened on. */
export async function pickDate(label: string, when: string) {
  await tap(new RegExp(`^${label}: `));
  const answer = (picker) => act(async () => picker.onValueChange({}, new Date(when)));

  if (Platform.OS === 'ios') {
    const picker = screen.getByTestId('date-picker').props;
    await answer(picker);
    await tap('Done');
    return picker.value as Date;
  }
  const openedOn = DateTimePickerAndroid.showing.value;
  for (let dialog; (dialog = DateTimePickerAndroid.showing);) {
    DateTimePickerAndroid.showing = null;
    await answer(dialog);
  }
  await settle();
  return openedOn;
}

export const switchUnits = (...choices: string[]) => tap(/^Units: /, ...choices, 'Close');

/** Asserts that each text is on the screen in front. */
export function see(...texts: Words[]) {
  for (const text of texts) expect(shownTexts()).toContainEqual(matching(text));
}

export function dontSee(...texts: Words[]) {
  for (const text of texts) expect(shownTexts()).not.toContainEqual(matching(text));
}

const matching = (text: Words) => (typeof text === 'string' ? text : expect.stringMatching(text));

/** Every text on the screen in front, top to bottom, without icons. */
export function shownTexts(): string[] {
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  const outermost = (node) =>
    node ? (outermost(node.parent) ?? (node.type === 'Text' ? node : null)) : null;
  return [...new Set(screen.queryAllByText(/./).map(outermost))].map((node) =>
    textOf(node)
      .replace(/\p{Co}/gu, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}
