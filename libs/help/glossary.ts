import type { Units } from '@/libs/units/quantities';

import { BEER_TERMS } from './beer-terms';
import { INGREDIENT_TERMS } from './ingredient-terms';
import { JOURNAL_TERMS } from './journal-terms';

export interface Explanation {
  title: string;
  /** Paragraphs, with every quantity in the current units. */
  body: (units: Units) => string[];
}

const TERMS = { ...BEER_TERMS, ...INGREDIENT_TERMS, ...JOURNAL_TERMS };

export type Term = keyof typeof TERMS;

export const GLOSSARY: Record<Term, Explanation> = TERMS;
