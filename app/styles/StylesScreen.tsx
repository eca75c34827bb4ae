import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function StylesScreen(): ReactNode {
  return <NotFound what="Styles" />;
}
