// SG = 1 + P / (258.6 − 227.1 P / 258.2): the "259 rule" with its full constants.
const PLATO_BASE = 258.6;
const PLATO_SLOPE = 227.1 / 258.2;

export function platoToSg(plato: number): number {
  return 1 + plato / (PLATO_BASE - PLATO_SLOPE * plato);
}

/** The exact inverse of `platoToSg`, so a round trip never drifts. */
export function sgToPlato(sg: number): number {
  return (PLATO_BASE * (sg - 1)) / (1 + PLATO_SLOPE * (sg - 1));
}
