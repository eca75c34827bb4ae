import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ItemPage } from '@/app/library/page/ItemPage';
import { navigationRef } from '@/app/navigation/use-open';
import hops from '@/assets/data/hops.json';
import styles from '@/assets/data/styles.json';
import yeasts from '@/assets/data/yeasts.json';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { launch } from '@/test/support/phone';

const textsIn = (node): string[] =>
  typeof node === 'string' ? [node] : node.children.flatMap(textsIn);
const namesOf = (ids: string[], records) =>
  ids.map((id) => records.find((record) => record.id === id)?.name);

/** The pages have no code of their own for either platform, so iOS and Android take half each. */
const isThisPlatformsShare = (_, index: number) => index % 2 === (Platform.OS === 'ios' ? 0 : 1);

test.each([
  {
    path: 'styles',
    records: styles,
    expected: (style) => [
      ...['OG', 'FG', 'ABV', 'IBU', 'SRM', style.flavorNotes, style.waterTips],
      ...(style.examples.length > 0 ? style.examples : [style.examplesNote]),
    ],
  },
  {
    path: 'hops',
    records: hops,
    expected: (hop) => [
      hop.origin,
      ...hop.descriptors,
      ...namesOf(hop.styleIds, styles),
      ...namesOf(hop.substituteIds, hops),
    ],
  },
  {
    path: 'yeasts',
    records: yeasts,
    expected: (yeast) => [
      yeast.notes,
      ...namesOf(yeast.styleIds, styles),
      ...namesOf(yeast.equivalentIds, yeasts),
    ],
  },
])('every page under /$path is whole', async ({ path, records, expected }) => {
  await launch(`/${path}/${records[0].id}`);
  const page = screen.UNSAFE_getByType(ItemPage).findByType(ScrollBody);

  for (const record of records.filter(isThisPlatformsShare)) {
    // One open page is pointed at each record in turn, which is far quicker than opening them all.
    await act(async () => navigationRef.setParams({ id: record.id }));
    const texts = textsIn(page);
    expect({
      id: record.id,
      missing: [record.name, ...expected(record)].filter((text) => !texts.includes(text)),
      garbled: texts.filter((text) => /undefined|NaN|null|Infinity|\[object/.test(text)),
      emptySections: page
        .findAllByType(Section)
        .filter(
          (section) =>
            !textsIn(section).some((text) => text !== section.props.title && /[a-z]/i.test(text)),
        )
        .map(({ props }) => props.title),
      warnsOfDiastatic: texts.some((text) => text.startsWith('It ferments sugars that other')),
    }).toStrictEqual({
      id: record.id,
      missing: [],
      garbled: [],
      emptySections: [],
      warnsOfDiastatic: record.diastatic === true,
    });
  }
});
