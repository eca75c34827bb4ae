import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function StyleScreen(): ReactNode {
  return <NotFound what="Style" />;
}
