import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function AboutScreen(): ReactNode {
  return <NotFound what="About" />;
}
