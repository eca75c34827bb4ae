interface HopAddition {
  kg: number;
  /** Alpha acids, in %. */
  alpha: number;
  minutes: number;
}

/** The share of a hop's alpha acids that ends up as bitterness, by Glenn Tinseth's fit. */
export function hopUtilisation(boilSg: number, minutes: number): number {
  return (1.65 * 0.000125 ** (boilSg - 1) * (1 - Math.exp(-0.04 * minutes))) / 4.15;
}

/** IBU from one addition: milligrams of isomerised alpha acid in each litre left after the boil. */
export function tinsethIbu(
  { kg, alpha, minutes }: HopAddition,
  litres: number,
  boilSg: number,
): number {
  const alphaMg = kg * 1e6 * (alpha / 100);
  return (hopUtilisation(boilSg, minutes) * alphaMg) / litres;
}
