import type { Term } from '@/libs/help/glossary';
import { capitalised } from '@/libs/text/words';
import type { Quantity } from '@/libs/units/quantities';
import { exceeds } from '@/libs/units/rounding';

/** From and to, in stored units. */
export type Span = readonly [number, number];

export const ANY: Span = [-Infinity, Infinity];

interface Named {
  /** Heads the control, and keys its value in `Filters`. */
  label: string;
  term?: Term;
}

export interface RangeFacet<Item> extends Named {
  control: 'slider';
  quantity: Quantity;
  /** In the unit shown. */
  step: number;
  /** Where the slider ends, if a few items go far beyond the rest. */
  top?: number;
  /** Names the figure on its chip, where the unit alone doesn't. */
  prefix?: string;
  /** Null for an unknown figure, which no narrowed range matches. */
  spanOf: (item: Item) => Span | null;
}

export interface ChoiceFacet<Item> extends Named {
  /** A picker takes one value and chips take several. */
  control: 'picker' | 'chips';
  /** An item needs every chosen value, not just one of them. */
  needsAll?: boolean;
  /** Values in their natural order. Any others follow from A to Z. */
  order?: readonly string[];
  /** A value's name where it stands alone, away from the label. */
  nameAlone?: (value: string) => string;
  valuesOf: (item: Item) => readonly string[];
}

/** One way to narrow a list. */
export type Facet<Item> = RangeFacet<Item> | ChoiceFacet<Item>;

export interface Filters {
  spans: Readonly<Record<string, Span>>;
  choices: Readonly<Record<string, readonly string[]>>;
}

export const NO_FILTERS: Filters = { spans: {}, choices: {} };

export function spanIn({ spans }: Filters, { label }: Named): Span {
  return spans[label] ?? ANY;
}

export function chosenIn({ choices }: Filters, { label }: Named): readonly string[] {
  return choices[label] ?? [];
}

export function withSpan(filters: Filters, { label }: Named, span: Span): Filters {
  return { ...filters, spans: { ...filters.spans, [label]: span } };
}

export function withChosen(filters: Filters, { label }: Named, values: readonly string[]): Filters {
  return { ...filters, choices: { ...filters.choices, [label]: values } };
}

export function withToggled(filters: Filters, facet: Named, value: string): Filters {
  const chosen = new Set(chosenIn(filters, facet));
  if (!chosen.delete(value)) chosen.add(value);
  return withChosen(filters, facet, [...chosen]);
}

export function isNarrowed(span: Span): boolean {
  return span.some(Number.isFinite);
}

/** The items that pass every filter, in the order given. A range matches by overlap. */
export function applyFilters<Item>(
  items: readonly Item[],
  facets: readonly Facet<Item>[],
  filters: Filters,
): readonly Item[] {
  return facets.reduce(
    (left, facet) =>
      facet.control === 'slider'
        ? overlapping(left, facet, spanIn(filters, facet))
        : having(left, facet, chosenIn(filters, facet)),
    items,
  );
}

function overlapping<Item>(
  items: readonly Item[],
  { spanOf }: RangeFacet<Item>,
  wanted: Span,
): readonly Item[] {
  if (!isNarrowed(wanted)) return items;
  return items.filter((item) => {
    const span = spanOf(item);
    return span && !exceeds(span[0], wanted[1]) && !exceeds(wanted[0], span[1]);
  });
}

function having<Item>(
  items: readonly Item[],
  { valuesOf, needsAll }: ChoiceFacet<Item>,
  chosen: readonly string[],
): readonly Item[] {
  if (chosen.length === 0) return items;
  return items.filter((item) => {
    const has = (value: string): boolean => valuesOf(item).includes(value);
    return needsAll ? chosen.every(has) : chosen.some(has);
  });
}

/** The values that at least one of the items has. */
export function valuesAmong<Item>(items: readonly Item[], facet: ChoiceFacet<Item>): string[] {
  const present = new Set(items.flatMap(facet.valuesOf));
  const ordered = facet.order?.filter((value) => present.has(value)) ?? [];
  return [...new Set([...ordered, ...[...present].sort()])];
}

export function nameAlone<Item>(facet: ChoiceFacet<Item>, value: string): string {
  return capitalised(facet.nameAlone?.(value) ?? value);
}
