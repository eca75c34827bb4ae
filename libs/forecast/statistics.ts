/** The middle value, or the mean of the middle two. */
export function median(values: readonly number[]): number {
  const sorted = new Float64Array(values).sort();
  return ((sorted[(sorted.length - 1) >> 1] ?? NaN) + (sorted[sorted.length >> 1] ?? NaN)) / 2;
}

/**
 * How believable it is to be so many spreads from what was expected, from 1 down to 0.
 * This is Student's t with 3 degrees of freedom: its heavy tails let other evidence overrule it.
 */
export function plausibility(spreads: number): number {
  return (1 + spreads ** 2 / 3) ** -2;
}
