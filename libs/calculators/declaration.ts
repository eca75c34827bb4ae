import type { Batch } from '@/libs/records/batch';
import type { Entry } from '@/libs/units/entry';
import type { Limits } from '@/libs/units/limits';
import type { Quantity, Units } from '@/libs/units/quantities';
import type { Unit } from '@/libs/units/unit-table';

/** A value in its base unit, or a round amount for each unit: `{ l: 20, gal: 5 }`. */
export type Usual = number | Partial<Record<Unit, number>>;

export interface NumberInput {
  kind: 'number';
  label: string;
  limits: Limits;
  optional?: true;
  hint?: string;
  /** What the field starts with. The user's own measurements have none. */
  start?: Usual | 'calibTempC';
  /** Typical values, one tap each. */
  presets?: Record<string, number>;
  fromBatch?: 'og' | 'targetOg' | 'measuredOg' | 'fg' | 'volume';
  /** The scale of an instrument, where that isn't the user's unit. */
  scale?: Partial<Units>;
  /** Lets the user say which gravity or temperature scale the digits are in. */
  choosesScale?: true;
}

/** Starts on its first choice. */
interface ChoiceInput {
  kind: 'choice';
  label: string;
  /** Labels by value. */
  choices: Record<string, string>;
}

/** One row of a list. */
export interface Ingredient<Figure = Entry> {
  name: string;
  /** An extract or a sugar. */
  dissolves?: boolean;
  figures: Record<string, Figure>;
}

export interface ListInput {
  kind: 'list';
  label: string;
  /** What one row is: "grain". */
  noun: string;
  columns: Record<string, NumberInput>;
  /** What can be added. A column that an ingredient has no figure for starts as the column says. */
  search: (query: string) => (Ingredient<number> & { caption: string })[];
  fromBatch?: (batch: Batch) => Ingredient<number>[];
}

export type Input = NumberInput | ChoiceInput | ListInput;
type Inputs = Record<string, Input>;

/** What an input means once it is read. Numbers are in base units. */
type Meaning<Of> = Of extends ListInput
  ? (Omit<Ingredient, 'figures'> & Record<keyof Of['columns'], number>)[]
  : Of extends ChoiceInput
    ? keyof Of['choices']
    : Of extends { optional: true }
      ? number | null
      : number;

export interface Result {
  label: string;
  quantity: Quantity;
  /** A few words under the figure. */
  note?: string;
}

export interface Figure {
  /** In the base unit. Null shows as a dash. */
  value: number | null;
  /** These stand in for the result's own label and note, and for the formatted value. */
  label?: string;
  note?: string;
  text?: string;
}

/** Figures that go into a batch together. */
export type Offer = Partial<Record<'og' | 'fg' | 'abv' | 'srm', number>>;

export interface Notice {
  tone: 'info' | 'warning';
  title: string;
  text: string;
}

export interface Answer<ResultName extends string = string> {
  figures: Record<ResultName, Figure | number | null>;
  notice?: Notice | false;
  /** What "Use in batch" lets the user choose from. */
  offers?: Offer[];
  /** What each row of the list adds to the first result, in words. */
  shares?: string[];
}

/** Inputs that are each in range but have no possible answer together. */
export interface Refusal<InputName = string> {
  refuse: InputName;
  /** Says what to change. */
  because: string;
}

interface Declaration<Of extends Inputs, ResultName extends string> {
  id: string;
  title: string;
  summary: string;
  /** The quantities that the unit pill names. */
  shows: readonly Quantity[];
  inputs: Of;
  /** One to three. The first is the headline. */
  results: Record<ResultName, Result>;
  compute: (
    inputs: { [Name in keyof Of]: Meaning<Of[Name]> },
    units: Units,
  ) => NoInfer<Answer<ResultName> | Refusal<keyof Of>>;
  help: (units: Units) => { purpose: string; formula: string[]; credit: string; limits: string };
  /** The worked example's inputs, where they differ from what the form starts with. */
  example: NoInfer<{ [Name in keyof Of]?: Usual | Ingredient<Usual>[] }>;
}

export type Calculator = Declaration<Inputs, string>;

/**
 * Checks `compute` against the declaration's own inputs and results, and then forgets them, so that
 * one screen can draw any calculator. The icon's name is kept for the screen to check.
 */
export function declareCalculator<
  Of extends Inputs,
  ResultName extends string,
  Icon extends string,
>(declaration: Declaration<Of, ResultName> & { icon: Icon }): Calculator & { icon: Icon } {
  return declaration as unknown as Calculator & { icon: Icon };
}
