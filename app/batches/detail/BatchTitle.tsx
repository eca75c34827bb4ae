import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Glass } from '@/components/beer/Glass';
import { Touchable } from '@/components/buttons/Touchable';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { styleLibrary } from '@/libs/catalogue/styles';
import { formatDate } from '@/libs/dates/format';
import { colourOf } from '@/libs/journal/summary';
import type { Batch } from '@/libs/records/batch';
import { dotted } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { useToday } from '@/providers/today';

export function BatchTitle({ batch }: { batch: Batch }): ReactNode {
  const open = useOpen();
  const style = styleLibrary().find(batch.styleId);
  return (
    <Row gap="gutter">
      <Glass srm={colourOf(batch)} height={58} />
      <Stack fill gap="xs">
        <Text role="heading" variant="display">
          {batch.name}
        </Text>
        <Row wrap style={styles.facts}>
          {style && (
            <Touchable
              role="link"
              onPress={() => open('Style', { id: style.id })}
              style={styles.link}
            >
              <Text variant="smallStrong" color="primary">
                {`${style.code} ${style.name}`}
              </Text>
            </Touchable>
          )}
          <VolumeAndDate batch={batch} />
        </Row>
      </Stack>
    </Row>
  );
}

function VolumeAndDate({ batch }: { batch: Batch }): ReactNode {
  return (
    <Text variant="small" color="muted">
      {dotted(format('volume', batch.volumeL, useUnits()), formatDate(batch.brewDate, useToday()))}
    </Text>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: 0 },
  // Reaches over the lines above and below to make a full-size target of one line of text.
  link: { justifyContent: 'center', maxWidth: '100%', marginVertical: -13, paddingVertical: 13 },
});
