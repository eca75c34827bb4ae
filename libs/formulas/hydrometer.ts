import { UNITS } from '@/libs/units/unit-table';

/** Water's relative volume by the standard cubic, whose constants are for °F. */
function expansion(tempC: number): number {
  const t = UNITS.f.fromBase(tempC, 1);
  return 1.00130346 - 1.34722124e-4 * t + 2.04052596e-6 * t ** 2 - 2.32820948e-9 * t ** 3;
}

/** What a hydrometer would read if the sample were at its calibration temperature. */
export function temperatureCorrectedSg(
  read: number,
  sampleC: number,
  calibrationC: number,
): number {
  return (read * expansion(sampleC)) / expansion(calibrationC);
}
