import { useWindowDimensions } from 'react-native';

const ROOMY_BAR_WIDTH = 330;

/** Whether the window is at least this wide, measured against the user's text size. */
export function useRoomFor(least: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= least;
}

/** On a small phone or with large text, the header and tab bar close up to keep their words whole. */
export function useTightBars(): boolean {
  return !useRoomFor(ROOMY_BAR_WIDTH);
}
