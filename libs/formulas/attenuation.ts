/** The share of the original gravity that is gone, in %. Null when there was nothing to ferment. */
export function apparentAttenuation(og: number, fg: number): number | null {
  return og > 1 ? Math.max(0, ((og - fg) / (og - 1)) * 100) : null;
}
