// Drives the app in a browser as its user does. The tests, the benchmark and the screenshots share it.
import type { Locator, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

type Words = string | RegExp;

const CONTROLS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'] as const;

/** The control with this name. If a dialog or sheet has one too, that is the one. */
export function control(page: Page, name: Words): Locator {
  return CONTROLS.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((any, next) => any.or(next))
    .last();
}

/** Any quicker, and the app would take two taps on one spot for a double tap. */
const BETWEEN_TAPS_MS = 300;
const lastTaps = new WeakMap<Page, number>();

export async function tap(page: Page, ...names: Words[]): Promise<void> {
  for (const name of names) {
    await sleep(Math.max(0, (lastTaps.get(page) ?? 0) + BETWEEN_TAPS_MS - Date.now()));
    await control(page, name).tap();
    lastTaps.set(page, Date.now());
  }
}

/** A text on the screen in front. */
export function text(page: Page, words: Words): Locator {
  return page.getByText(words, { exact: true }).filter({ visible: true }).first();
}

export function field(page: Page, label: string): Locator {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'));
}

export async function fill(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [label, typed] of Object.entries(texts)) await field(page, label).fill(typed);
}

export function switchUnits(page: Page, ...choices: string[]): Promise<void> {
  return tap(page, /^Units: /, ...choices, 'Close');
}

/** Taps a control that opens the file chooser, and chooses a file. */
export async function chooseFile(
  page: Page,
  name: Words,
  file: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(file);
}
