import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function HopScreen(): ReactNode {
  return <NotFound what="Hop" />;
}
