import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { Columns } from '@/components/layout/Columns';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { ListInput } from '@/libs/calculators/declaration';
import { themedStyles } from '@/providers/theme';
import { SPACE } from '@/theme/space';

import type { CalculatorForm } from './use-calculator-form';

interface Props extends Pick<CalculatorForm, 'control' | 'errors' | 'setTypingIn'> {
  listName: string;
  index: number;
  title: string;
  /** What the row adds to the result. */
  share: string | undefined;
  columns: ListInput['columns'];
  onRemove: (index: number) => void;
}

/** Has a `Form` of its own, so that an error in another row doesn't draw this one again. */
export const IngredientRow = memo(function IngredientRow({
  listName,
  index,
  title,
  share,
  columns,
  control,
  errors,
  setTypingIn,
  onRemove,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Row gap="xs" style={styles.head}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="smallStrong" color="primary" style={styles.share}>
          {share}
        </Text>
        <IconButton icon="close" label={`Remove ${title}`} onPress={() => onRemove(index)} />
      </Row>
      <Form form={{ control, errors, setTypingIn }}>
        <Columns count={Object.keys(columns).length} minWidth={100} gap="md">
          {Object.entries(columns).map(([key, { label, limits }]) => (
            <NumberField
              key={key}
              name={`${listName}.${index}.figures.${key}`}
              label={label}
              limits={limits}
            />
          ))}
        </Columns>
      </Form>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingBottom: SPACE.sm, borderTopWidth: 1, borderColor: colors.divider },
  head: { marginRight: -10 },
  title: { flex: 1 },
  share: { flexShrink: 0 },
}));
