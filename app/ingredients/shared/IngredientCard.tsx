import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Badge } from '@/components/chips/Badge';
import { useCardStyles } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { SPACE } from '@/theme/space';

/** The letters that four badges can hold on one line of a phone. */
const LINE_LETTERS = 30;

/** The descriptors that a card has room for. The page has them all. */
function firstFew(words: readonly string[]): readonly string[] {
  return words.slice(0, words.slice(0, 4).join('').length > LINE_LETTERS ? 3 : 4);
}

interface Props {
  name: string;
  /** Where it is from and what kind it is: beside the name, or under it if that is too tight. */
  caption: string;
  descriptors: readonly string[];
  warning?: string;
  onPress: () => void;
  /** Its meters. */
  children: ReactNode;
}

export function IngredientCard({
  name,
  caption,
  descriptors,
  warning,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={[useCardStyles().card, styles.card]}>
      <Row spread wrap style={styles.head}>
        <Text variant="title">{name}</Text>
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </Row>
      {children}
      <Row gap="xs" wrap style={styles.badges}>
        {warning ? <Badge tone="warning" icon="alert" label={warning} /> : null}
        {firstFew(descriptors).map((word) => (
          <Badge key={word} tone="raised" label={word} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  head: { rowGap: 2 },
  badges: { marginTop: SPACE.xs },
});
