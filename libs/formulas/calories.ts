/** The serving that the formula's constants are for: a 12 fl oz bottle. */
export const STANDARD_SERVING_L = 0.355;

/** kcal in a serving. The carbohydrate term goes negative for a very dry beer, so it stops at 0. */
export function calories(
  og: number,
  fg: number,
  litres: number,
): { alcohol: number; carbohydrate: number; total: number } {
  const servings = litres / STANDARD_SERVING_L;
  const alcohol = servings * Math.max(0, (1881.22 * fg * (og - fg)) / (1.775 - og));
  const carbohydrate = servings * Math.max(0, 3550 * fg * (0.1808 * og + 0.8192 * fg - 1.0004));
  return { alcohol, carbohydrate, total: alcohol + carbohydrate };
}
