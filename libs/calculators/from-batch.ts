import { summarise } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { listed } from '@/libs/text/words';
import { acceptsBase } from '@/libs/units/limits';
import type { Units } from '@/libs/units/quantities';

import type { Calculator } from './declaration';
import { inSentence, newRow, rowsOf, type Values } from './values';

export function fillsFromBatch({ inputs }: Calculator): boolean {
  return Object.values(inputs).some((input) => 'fromBatch' in input);
}

/** The form with what a batch knows laid over it, and a sentence that says what that was. */
export function fillFromBatch(
  { inputs }: Calculator,
  values: Values,
  log: BatchLog,
  units: Units,
): { values: Values; report: string } {
  const { batch } = log;
  const { og, latest, attenuation } = summarise(log).figures;
  const known = {
    og: og?.sg ?? null,
    targetOg: batch.targetOg,
    measuredOg: og && og.source !== 'target' ? og.sg : null,
    // With no attenuation, the latest reading is the OG itself.
    fg: batch.measuredFg ?? (attenuation === null ? batch.targetFg : latest),
    volume: batch.volumeL,
  };

  const filled = { ...values };
  const labels: string[] = [];
  for (const [name, input] of Object.entries(inputs)) {
    if (input.kind === 'choice' || !input.fromBatch) continue;
    if (input.kind === 'number') {
      const value = known[input.fromBatch];
      if (value === null || !acceptsBase(value, input.limits)) continue;
      filled[name] = value;
    } else {
      const rows = rowsOf(values[name]);
      const missing = input
        .fromBatch(batch)
        .filter((one) => !rows.some((row) => row.name === one.name));
      if (missing.length === 0) continue;
      filled[name] = [...rows, ...missing.map((one) => newRow(input, one, units))];
    }
    labels.push(inSentence(input.label));
  }

  if (labels.length === 0) return { values, report: `${batch.name} has no figures for this yet` };
  return { values: filled, report: `Filled ${listed(labels)} from ${batch.name}` };
}
