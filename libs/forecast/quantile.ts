export interface Span {
  low: number;
  mid: number;
  high: number;
}

/** The share of outcomes left out at each end of a range. */
const TAIL = 0.05;

/** The middle value, or the mean of the middle two. */
export function median(values: readonly number[]): number {
  return spanOf(values).mid;
}

/** The median of equally likely values, and the range that holds nine in ten of them. */
export function spanOf(values: readonly number[]): Span {
  const sorted = new Float64Array(values).sort();
  const at = (share: number): number => {
    const place = share * (sorted.length - 1);
    return ((sorted[Math.floor(place)] ?? NaN) + (sorted[Math.ceil(place)] ?? NaN)) / 2;
  };
  return { low: at(TAIL), mid: at(0.5), high: at(1 - TAIL) };
}
