import { format } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

import type { Answer, Calculator, Figure, Result } from './declaration';

export type ShownResult = Figure & Result & { name: string; text: string };

/** Every result in words. With no answer they are all still there, as dashes. */
export function shownResults(
  { results }: Calculator,
  answer: Answer | undefined,
  units: Units,
): ShownResult[] {
  return Object.entries(results).map(([name, { label, quantity, note }]) => {
    const given = answer?.figures[name] ?? null;
    const figure: Figure = given !== null && typeof given === 'object' ? given : { value: given };
    return {
      value: figure.value,
      name,
      quantity,
      label: figure.label ?? label,
      note: figure.note ?? (figure.value === null ? undefined : note),
      text: figure.text ?? format(quantity, figure.value, units),
    };
  });
}
