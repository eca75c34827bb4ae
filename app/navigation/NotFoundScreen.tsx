import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function NotFoundScreen(): ReactNode {
  return <NotFound what="Page" />;
}
