export interface Adjustment {
  min: number;
  max: number;
  now: number;
  move: (stops: number) => void;
}
