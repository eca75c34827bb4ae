import type { ReactNode } from 'react';

import { SettingRow } from '@/app/settings/parts/SettingRow';
import { SheetRow } from '@/app/settings/parts/SheetRow';
import { Glass } from '@/components/beer/Glass';
import { Badge } from '@/components/chips/Badge';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';

import { CREDITS, VERSION } from './about-text';
import { LicencesSheet } from './LicencesSheet';

const GOLD = [4, 12] as const;

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<Header exit="back" title="About" />}>
      <ScrollBody gap="lg">
        <Row gap="gutter">
          <Glass srm={GOLD} height={96} />
          <Stack fill gap="xs">
            <Row wrap>
              <Text variant="display">Gylebook</Text>
              <Badge label={`Version ${VERSION}`} />
            </Row>
            <Text color="muted">
              A gyle is one batch of beer, and the gyle book is where a brewery writes each one
              down.
            </Text>
          </Stack>
        </Row>

        <Section title="Privacy" gap="xs">
          <Stack>
            <SettingRow
              icon="shield-check-outline"
              label="Gylebook sends nothing"
              caption="It has no account, adverts or tracking, and never uses the network."
            />
            <SettingRow
              icon="cellphone-lock"
              label="Your journal stays on this device"
              caption="Photos are saved without their location. A backup or export goes only where you put it."
            />
            <SettingRow
              icon="cloud-outline"
              label="Your device’s own backup"
              caption="On iOS it includes Gylebook’s data, if you have it turned on. On Android it doesn’t, so back up from Settings."
            />
          </Stack>
        </Section>

        <Section title="Credits">
          {CREDITS.map(({ title, paragraphs }) => (
            <Card key={title} gap="xs">
              <Text role="heading" aria-level={3} variant="bodyStrong">
                {title}
              </Text>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} variant="small" color="muted">
                  {paragraph}
                </Text>
              ))}
            </Card>
          ))}
          <SheetRow
            icon="scale-balance"
            label="Licences"
            caption="Fonts, icons and open-source code"
            sheet={(close) => <LicencesSheet onClose={close} />}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
