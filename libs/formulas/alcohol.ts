const ABV_PER_GRAVITY = 131.25;

/** Alcohol by volume in %, by the home-brewer's standard rule. Never negative. */
export function abv(og: number, fg: number): number {
  return Math.max(0, (og - fg) * ABV_PER_GRAVITY);
}
