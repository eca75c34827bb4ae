import { sgToPlato } from '@/libs/units/gravity-scales';

/** Half of the finest step that a refractometer shows. */
const LEAST_FALL_PLATO = 0.05;

/**
 * True gravity once there is alcohol in the sample, by Petr Novotný's linear fit. It holds through
 * the whole ferment, where Terrill's fits finished beer only.
 *
 * @param readSg The refractometer's Brix as plain SG, the wort correction factor already applied.
 */
export function alcoholCorrectedSg(og: number, readSg: number): number {
  const [original, present] = [sgToPlato(og), sgToPlato(readSg)];
  // Wort that reads as it did at first holds no alcohol, and alcohol only ever makes it read high.
  if (original - present < LEAST_FALL_PLATO) return readSg;
  return Math.min(readSg, 1 - 0.002349 * original + 0.006276 * present);
}
