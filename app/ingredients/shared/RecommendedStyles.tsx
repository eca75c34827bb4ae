import type { ReactNode } from 'react';

import { LinkSection } from '@/app/library/page/LinkSection';
import { StyleRow } from '@/app/styles/StyleRow';
import { findEach } from '@/libs/catalogue/links';
import { styleLibrary } from '@/libs/catalogue/styles';

export function RecommendedStyles({ ids }: { ids: readonly string[] }): ReactNode {
  return (
    <LinkSection title="Recommended styles" as="rows" items={findEach(styleLibrary(), ids)}>
      {(style) => <StyleRow item={style} />}
    </LinkSection>
  );
}
