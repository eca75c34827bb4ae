import type { ReactNode } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { GLOSSARY, type Term } from '@/libs/help/glossary';
import { useUnits } from '@/providers/display';

export function HelpSheet({ term, onClose }: { term: Term; onClose: () => void }): ReactNode {
  const { title, body } = GLOSSARY[term];
  return (
    <Sheet title={title} onClose={onClose}>
      {body(useUnits()).map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Sheet>
  );
}
