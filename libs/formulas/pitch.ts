import { sgToPlato } from '@/libs/units/gravity-scales';

/** Billions of yeast cells, for a rate in millions per mL per °P. */
export function cellsToPitch(rate: number, litres: number, og: number): number {
  return rate * litres * sgToPlato(og);
}
