import { test as base, expect, type BrowserContext } from '@playwright/test';

import { serve, type Site } from '@/dev/browser/serve';

/** Collects console errors and warnings, uncaught errors and requests that leave the app's origin. */
export function watchForTrouble(context: BrowserContext, origin: string) {
  const trouble: string[] = [];
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) trouble.push(message.text());
  });
  context.on('weberror', (error) => trouble.push(String(error.error())));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) trouble.push(`Request to ${url}`);
  });
  return trouble;
}

/** Tests run on the release build in dist/, and fail on any trouble. */
export const test = base.extend<{ trouble: string[] }, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serve('dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  trouble: [
    async ({ context, site }, provide) => {
      const trouble = watchForTrouble(context, site.url);
      await provide(trouble);
      expect(trouble).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
