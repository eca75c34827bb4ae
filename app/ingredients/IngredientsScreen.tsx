import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';

export function IngredientsScreen(): ReactNode {
  return <NotFound what="Ingredients" />;
}
