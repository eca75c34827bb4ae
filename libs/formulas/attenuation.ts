import { sgToPlato } from '@/libs/units/gravity-scales';

/** The share of the original gravity that is gone, in %. Null when there was nothing to ferment. */
export function apparentAttenuation(og: number, fg: number): number | null {
  return og > 1 ? Math.max(0, ((og - fg) / (og - 1)) * 100) : null;
}

/**
 * The extract that is really left, in °P, by Balling's rule. Below zero means that no ferment could
 * have taken this OG to this FG.
 */
export function realExtract(og: number, fg: number): number {
  return 0.1808 * sgToPlato(og) + 0.8192 * sgToPlato(fg);
}

/** The share of the original extract that is really gone, in %. Null when there was none. */
export function realAttenuation(og: number, fg: number): number | null {
  if (og <= 1) return null;
  const left = Math.max(0, realExtract(og, fg)) / sgToPlato(og);
  return Math.max(0, (1 - left) * 100);
}
