import { sgToPlato } from '@/libs/units/gravity-scales';

/**
 * True gravity once there is alcohol in the sample, by Petr Novotný's linear fit. It holds through
 * the whole ferment, where Terrill's fits finished beer only.
 *
 * @param readSg The refractometer's Brix as plain SG, the wort correction factor already applied.
 */
export function alcoholCorrectedSg(og: number, readSg: number): number {
  return 1 - 0.002349 * sgToPlato(og) + 0.006276 * sgToPlato(readSg);
}
