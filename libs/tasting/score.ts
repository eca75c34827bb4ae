interface ScoreBand {
  from: number;
  name: string;
  meaning: string;
}

const LOWEST: ScoreBand = { from: 1, name: 'Problematic', meaning: 'Faults drown out the beer.' };

/** The bands that competition judges use on the 50-point scale, best first. */
export const SCORE_BANDS: readonly ScoreBand[] = [
  { from: 45, name: 'Outstanding', meaning: 'As good as the style gets.' },
  { from: 38, name: 'Excellent', meaning: 'True to style, with little left to tune.' },
  { from: 30, name: 'Very good', meaning: 'In style, with a small flaw or two.' },
  { from: 21, name: 'Good', meaning: 'Pleasant, but off style or a little flawed.' },
  { from: 14, name: 'Fair', meaning: 'Clear faults get in the way.' },
  LOWEST,
];

export function scoreBand(score: number): ScoreBand {
  return SCORE_BANDS.find(({ from }) => score >= from) ?? LOWEST;
}
