import { formatSrm } from '@/libs/catalogue/srm-colours';
import { gravityOrderError, type BatchFields, type BatchSeed } from '@/libs/journal/batch-form';
import { summarise } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { format, withSymbol } from '@/libs/units/format';
import { ABV, acceptsBase, GRAVITY, SRM } from '@/libs/units/limits';
import type { Quantity, Units } from '@/libs/units/quantities';

import type { Answer, Calculator, Offer } from './declaration';

/** The field that each figure goes to, in a planned batch and in any other. */
const FIGURES = {
  og: { limits: GRAVITY, planned: 'targetOg', begun: 'measuredOg' },
  fg: { limits: GRAVITY, planned: 'targetFg', begun: 'measuredFg' },
  abv: { limits: ABV, planned: 'abv', begun: 'abv' },
  srm: { limits: SRM, planned: 'srm', begun: 'srm' },
} as const;

const FIELD_LABELS = {
  targetOg: 'Target OG',
  targetFg: 'Target FG',
  measuredOg: 'Measured OG',
  measuredFg: 'Measured FG',
  abv: 'ABV',
  srm: 'Colour',
};

const figuresIn = (offer: Offer): [keyof Offer, number][] =>
  Object.entries(offer) as [keyof Offer, number][];

function shown(quantity: Quantity, value: number, units: Units): string {
  return quantity === 'srm' ? withSymbol(formatSrm(value), 'srm') : format(quantity, value, units);
}

/** Whether any of its results is something that a batch keeps. */
export function feedsBatch({ results }: Calculator): boolean {
  const kept = Object.values(FIGURES).map(({ limits }) => limits.quantity);
  return Object.values(results).some(({ quantity }) => kept.includes(quantity));
}

/** The offers that the batch form would accept too. */
export function usableOffers(answer: Answer | undefined): Offer[] {
  return (answer?.offers ?? []).filter((offer) =>
    figuresIn(offer).every(([figure, value]) => acceptsBase(value, FIGURES[figure].limits)),
  );
}

/** "ABV", "OG and FG". */
export function offerLabel(offer: Offer): string {
  return Object.keys(offer)
    .map((figure) => figure.toUpperCase())
    .join(' and ');
}

/** "OG 1.050 and FG 1.010", "12 SRM". */
export function offerText(offer: Offer, units: Units): string {
  return figuresIn(offer)
    .map(([figure, value]) => {
      const text = shown(FIGURES[figure].limits.quantity, value, units);
      return figure === 'srm' ? text : `${figure.toUpperCase()} ${text}`;
    })
    .join(' and ');
}

export function seedOf(offer: Offer): BatchSeed {
  return Object.fromEntries(
    figuresIn(offer).map(([figure, value]) => [FIGURES[figure].planned, String(value)]),
  );
}

export interface BatchChange {
  fields: Partial<BatchFields>;
  lines: { label: string; from: string; to: string }[];
  /** Why it can't be saved. */
  error: string | null;
  /** What won't follow from it, though the user may expect it to. */
  caveat: string | null;
}

export function batchChange(log: BatchLog, offer: Offer, units: Units): BatchChange {
  const { batch } = log;
  const stage = batch.status === 'planned' ? 'planned' : 'begun';
  const changes = figuresIn(offer).map(([figure, value]) => ({
    field: FIGURES[figure][stage],
    quantity: FIGURES[figure].limits.quantity,
    value,
  }));

  // A batch under way may take either gravity from its readings.
  const { figures } = summarise(log);
  const [heldOg, heldFg] =
    stage === 'planned'
      ? [batch.targetOg, batch.targetFg]
      : [figures.og?.sg ?? null, figures.attenuation ? figures.latest : batch.measuredFg];
  const { og = heldOg, fg = heldFg } = offer;
  const gravities = 'og' in offer || 'fg' in offer;
  const risen = gravities && gravityOrderError(og, fg, units) !== null;

  return {
    fields: Object.fromEntries(changes.map(({ field, value }) => [field, value])),
    lines: changes.map(({ field, quantity, value }) => ({
      label: FIELD_LABELS[field],
      from: batch[field] === null ? 'Not set' : shown(quantity, batch[field], units),
      to: shown(quantity, value, units),
    })),
    error: risen
      ? `This would leave FG ${format('gravity', fg, units)} above OG ${format('gravity', og, units)}. Choose another batch, or edit this one first.`
      : null,
    caveat:
      gravities && batch.abv !== null
        ? `Its ABV was set by hand, and stays ${format('abv', batch.abv, units)} until you clear it in the batch.`
        : null,
  };
}
