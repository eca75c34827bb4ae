import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/chips/Chip';
import type { PickerProps } from '@/components/controls/picker/Picker';
import { PickerField } from '@/components/forms/PickerField';
import { Stack } from '@/components/layout/Stack';
import {
  chosenIn,
  valuesAmong,
  withChosen,
  withToggled,
  type ChoiceFacet,
  type Filters,
} from '@/libs/catalogue/filters';
import { capitalised } from '@/libs/text/words';

import { FacetLabel } from './FacetLabel';

export interface ChoiceProps<Item> {
  items: readonly Item[];
  facet: ChoiceFacet<Item>;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function ChoiceFilter<Item>(props: ChoiceProps<Item>): ReactNode {
  const { items, facet, filters, onChange } = props;
  const chosen = chosenIn(filters, facet);
  if (facet.control === 'picker') {
    return (
      <PickerField {...pickerFor(props)} label={facet.label} text={chosen[0]} placeholder="Any" />
    );
  }
  return (
    <Stack gap="xs">
      <FacetLabel label={facet.label} term={facet.term} />
      <Chips>
        {valuesAmong(items, facet).map((value) => (
          <Chip
            key={value}
            label={capitalised(value)}
            selected={chosen.includes(value)}
            onPress={() => onChange(withToggled(filters, facet, value))}
          />
        ))}
      </Chips>
    </Stack>
  );
}

/** A picker of one of a facet's values, or of none. */
export function pickerFor<Item>({
  items,
  facet,
  filters,
  onChange,
}: ChoiceProps<Item>): PickerProps<string | null> {
  return {
    title: facet.label,
    choices: [
      { value: null, label: `Any ${facet.label.toLowerCase()}` },
      ...valuesAmong(items, facet).map((value) => ({ value, label: value })),
    ],
    chosen: [chosenIn(filters, facet)[0] ?? null],
    onPick: (value) => onChange(withChosen(filters, facet, value === null ? [] : [value])),
  };
}
