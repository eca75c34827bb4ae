// Looks inside the release builds. It needs no browser, but it does need them built.
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, test } from '@playwright/test';

function filesIn(folder: string, ending: string) {
  const names = fs.readdirSync(folder).filter((name) => name.endsWith(ending));
  return names.map((name) => fs.readFileSync(path.join(folder, name)));
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds nothing from dev/, test/, bench/ or scripts/`, () => {
    const maps = filesIn(`build/bundles/_expo/static/js/${platform}`, '.map');
    const folders = maps
      .flatMap((map) => JSON.parse(String(map)).sources)
      .map((source) => /^\/([^/]+)\//.exec(source.replace(process.cwd(), ''))?.[1]);
    expect([...new Set(folders.filter(Boolean))].sort()).toEqual([
      'app',
      'assets',
      'components',
      'libs',
      'node_modules',
      'providers',
      'services',
      'theme',
    ]);
  });
}

for (const platform of ['ios', 'android']) {
  // React Compiler lifts a callback out of a worklet as `_temp`, and the UI thread can't call that.
  test(`no ${platform} worklet captures a function that the compiler lifted out of it`, () => {
    const bundle = filesIn(`build/bundles/_expo/static/js/${platform}`, '.js').join();
    const captures = bundle.match(/const\{[^}]*\}=this\.__closure/g);
    expect(captures).toContainEqual(expect.stringContaining('zoomed'));
    expect(captures.filter((names) => names.includes('_temp'))).toEqual([]);
  });
}

test('the web build’s JavaScript is at most 870 KB gzipped', () => {
  const sizes = filesIn('dist/_expo/static/js/web', '.js').map((script) => gzipSync(script).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(870_000);
});
