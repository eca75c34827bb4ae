import { capitalised } from '@/libs/text/words';
import { format, formatRange } from '@/libs/units/format';
import type { Quantity, Units } from '@/libs/units/quantities';

import {
  ANY,
  chosenIn,
  isNarrowed,
  nameAlone,
  spanIn,
  withSpan,
  withToggled,
  type Facet,
  type Filters,
  type Span,
} from './filters';

/** Stands for a figure that its maker doesn't give. */
export const NOT_PUBLISHED = 'Not published';

/** "18–22 °C", "from 18 °C", "up to 22 °C" or "any". */
export function describeSpan(quantity: Quantity, span: Span | null, units: Units): string {
  if (!span) return NOT_PUBLISHED;
  if (!isNarrowed(span)) return 'any';
  const [from, to] = span;
  if (to === Infinity) return `from ${format(quantity, from, units)}`;
  if (from === -Infinity) return `up to ${format(quantity, to, units)}`;
  return formatRange(quantity, from, to, units);
}

export interface ActiveFilter {
  label: string;
  /** The filters that are left when this one is removed. */
  without: Filters;
}

export function activeFilters<Item>(
  facets: readonly Facet<Item>[],
  filters: Filters,
  units: Units,
): ActiveFilter[] {
  return facets.flatMap((facet) => {
    if (facet.control !== 'slider') {
      return chosenIn(filters, facet).map((value) => ({
        label: nameAlone(facet, value),
        without: withToggled(filters, facet, value),
      }));
    }
    const span = spanIn(filters, facet);
    if (!isNarrowed(span)) return [];
    const range = describeSpan(facet.quantity, span, units);
    return {
      label: facet.prefix ? `${facet.prefix} ${range}` : capitalised(range),
      without: withSpan(filters, facet, ANY),
    };
  });
}
