import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function CalculatorsScreen(): ReactNode {
  return <NotFound what="Calculators" />;
}
