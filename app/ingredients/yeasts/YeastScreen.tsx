import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function YeastScreen(): ReactNode {
  return <NotFound what="Yeast" />;
}
