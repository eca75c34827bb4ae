/** Far below anything measurable, far above float error: 1.030 − 1.028 is 0.0020000000000000018. */
const FLOAT_SLACK = 1e-9;

/** Rounds half away from zero, as on paper. Never returns −0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round((Math.abs(value) + FLOAT_SLACK) * scale)) / scale + 0;
}

/** `value > limit`, allowing for float error. */
export function exceeds(value: number, limit: number): boolean {
  return value > limit + FLOAT_SLACK;
}
