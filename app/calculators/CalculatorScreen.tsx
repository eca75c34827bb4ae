import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function CalculatorScreen(): ReactNode {
  return <NotFound what="Calculator" />;
}
