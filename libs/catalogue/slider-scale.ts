import { oncePer } from '@/libs/state/once-per';
import { toShown, unitOf, type Units } from '@/libs/units/quantities';
import { roundTo } from '@/libs/units/rounding';
import { UNITS } from '@/libs/units/unit-table';

import type { RangeFacet, Span } from './filters';

/** A slider's stops, in the unit shown. */
export interface Scale {
  min: number;
  max: number;
  step: number;
}

/** The lower thumb or the upper one. */
export type End = 0 | 1;

/** Every card asks for its library's extent, so each is worked out once. */
const knownExtents = oncePer(() => new Map<object, Span>());

/** From the least figure among the items to the greatest, in stored units. */
export function extentOf<Item>(items: readonly Item[], facet: RangeFacet<Item>): Span {
  const known = knownExtents(items);
  let extent = known.get(facet);
  if (!extent) {
    const figures = items.flatMap((item) => facet.spanOf(item) ?? []);
    extent = [Math.min(...figures), Math.min(Math.max(...figures), facet.top ?? Infinity)];
    known.set(facet, extent);
  }
  return extent;
}

/** Stops on round figures of the current unit, which cover all the items. */
export function scaleOf<Item>(
  items: readonly Item[],
  facet: RangeFacet<Item>,
  units: Units,
): Scale {
  const { quantity, step } = facet;
  const [least, greatest] = extentOf(items, facet);
  return {
    min: Math.floor(inSteps(toShown(quantity, least, units), step)) * step,
    max: Math.ceil(inSteps(toShown(quantity, greatest, units), step)) * step,
    step,
  };
}

/** Where a span's thumbs sit. After a unit switch that may be between two stops. */
export function thumbsOf<Item>(
  span: Span,
  facet: RangeFacet<Item>,
  scale: Scale,
  units: Units,
): Span {
  const place = (base: number): number =>
    Math.min(scale.max, Math.max(scale.min, toShown(facet.quantity, base, units)));
  return [place(span[0]), place(span[1])];
}

/**
 * The span that the thumbs now stand for. A thumb that has not moved keeps its exact stored value,
 * and one at its own end of the scale sets no limit.
 */
export function spanAt<Item>(
  thumbs: Span,
  before: Span,
  facet: RangeFacet<Item>,
  scale: Scale,
  units: Units,
): Span {
  const was = thumbsOf(before, facet, scale, units);
  const { toBase } = UNITS[unitOf(facet.quantity, units)];
  const stored = (end: End): number =>
    thumbs[end] === was[end] ? before[end] : toBase(thumbs[end], units.brixWCF);
  return [
    thumbs[0] <= scale.min ? -Infinity : stored(0),
    thumbs[1] >= scale.max ? Infinity : stored(1),
  ];
}

/** Moves one thumb to the stop nearest an amount, but never past the other thumb. */
export function movedTo(thumbs: Span, end: End, amount: number, { min, max, step }: Scale): Span {
  'worklet';
  const stop = Math.min(max, Math.max(min, Math.round(amount / step) * step));
  return end === 0
    ? [Math.min(stop, thumbs[1]), thumbs[1]]
    : [thumbs[0], Math.max(stop, thumbs[0])];
}

/** Moves one thumb by whole stops. From between two stops, the first move is to one of them. */
export function movedBy(thumbs: Span, end: End, stops: number, scale: Scale): Span {
  const from = (stops > 0 ? Math.floor : Math.ceil)(inSteps(thumbs[end], scale.step));
  return movedTo(thumbs, end, (from + stops) * scale.step, scale);
}

/** Without the float error that a conversion leaves. */
function inSteps(amount: number, step: number): number {
  return roundTo(amount / step, 6);
}
