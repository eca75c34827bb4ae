import type { ReactNode } from 'react';

import { ShelfScreen } from '@/app/library/list/ShelfScreen';
import { useBrowsing } from '@/app/library/list/use-browsing';
import { STYLES } from '@/libs/catalogue/shelves';

import { StyleRow } from './StyleRow';

export function StylesScreen(): ReactNode {
  return (
    <ShelfScreen
      title="Styles"
      shelf={STYLES}
      browsing={useBrowsing()}
      Entry={StyleRow}
      shape="row"
    />
  );
}
