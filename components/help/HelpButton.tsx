import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { GLOSSARY, type Term } from '@/libs/help/glossary';

import { useHelp } from './use-help';

/** The "?" that explains a term. */
export function HelpButton({ term }: { term: Term }): ReactNode {
  const help = useHelp(term);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={`Help: ${GLOSSARY[term].title}`}
        onPress={help.open}
      />
      {help.sheet}
    </>
  );
}
