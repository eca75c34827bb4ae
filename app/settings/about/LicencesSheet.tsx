import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';

import { MIT_PACKAGES, MIT_TERMS, OTHER_LICENCES } from './licences';

export function LicencesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const underMit = Object.entries(MIT_PACKAGES).map(([holder, names]) => [`© ${holder}`, names]);
  return (
    <Sheet title="Licences" onClose={onClose}>
      {/* It takes the focus so that a keyboard can scroll it: there is no control inside. */}
      <Stack gap="sm" tabIndex={0}>
        {Object.entries(OTHER_LICENCES).map(([name, works]) => (
          <Licence key={name} name={name} works={works} />
        ))}
        <Licence name="MIT License" works={[...underMit, ['Terms', MIT_TERMS.join('\n\n')]]} />
      </Stack>
    </Sheet>
  );
}

function Licence({ name, works }: { name: string; works: string[][] }): ReactNode {
  return (
    <Card>
      <Text role="heading" aria-level={3} variant="heading">
        {name}
      </Text>
      {works.map(([title, detail]) => (
        <Stack key={title}>
          <Text variant="smallStrong">{title}</Text>
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
