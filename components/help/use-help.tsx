import { useState, type ReactNode } from 'react';

import type { Term } from '@/libs/help/glossary';

import { HelpSheet } from './HelpSheet';

/** Help on a term. Render `sheet` beside, not inside, whatever calls `open`. */
export function useHelp(term: Term): { open: () => void; sheet: ReactNode } {
  const [shown, setShown] = useState(false);
  return {
    open: () => setShown(true),
    sheet: shown && <HelpSheet term={term} onClose={() => setShown(false)} />,
  };
}
