import AxeBuilder from '@axe-core/playwright';

import { tourScenes } from '@/dev/browser/scenes';

import { expect, test } from './fixtures';

const CONTROLS =
  'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';

function smallTargets(page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((small) => `under 44 px: ${small.ariaLabel ?? small.textContent}`),
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('no screen has a serious axe violation or a small touch target', async ({
      page,
    }, info) => {
      test.setTimeout(900_000);
      const faults = [];
      await tourScenes(page, info.outputPath('sample.gylebook'), async (scene) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`);
        faults.push(
          ...[...serious, ...(await smallTargets(page))].map((fault) => `${scene}: ${fault}`),
        );
      });
      expect(faults).toEqual([]);
    });
  });
}
