import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import type { Calculator } from '@/libs/calculators/declaration';
import { workedExample } from '@/libs/calculators/worked-example';
import { useUnits } from '@/providers/display';
import { useSetting } from '@/providers/settings';
import { themedStyles } from '@/providers/theme';

/** The "?" of a calculator, and the sheet that it opens. */
export function CalculatorHelp({ calculator }: { calculator: Calculator }): ReactNode {
  const [open, setOpen] = useState(false);

  function show(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <IconButton icon="help-circle-outline" label={`Help: ${calculator.title}`} onPress={show} />
      {open && (
        <Sheet title={calculator.title} onClose={() => setOpen(false)}>
          <Explanation calculator={calculator} />
        </Sheet>
      )}
    </>
  );
}

function Explanation({ calculator }: { calculator: Calculator }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const { given, results } = workedExample(calculator, units, useSetting('calibTempC'));
  const { purpose, formula, credit, limits } = calculator.help(units);
  return (
    <Stack gap="gutter">
      <Text>{purpose}</Text>
      <Part title="Formula">
        <Card>
          {formula.map((line) => (
            <Text key={line} variant="smallStrong">
              {line}
            </Text>
          ))}
        </Card>
        <Text variant="small" color="muted">
          {credit}
        </Text>
      </Part>
      <Part title="Worked example">
        <Card>
          {given.map(({ label, text }) => (
            <Row key={label} spread wrap>
              <Text variant="small" color="muted">
                {label}
              </Text>
              <Text variant="small">{text}</Text>
            </Row>
          ))}
          <View style={styles.rule} />
          {results.map(({ label, text }) => (
            <Row key={label} spread wrap>
              <Text variant="smallStrong">{label}</Text>
              <Text variant="bodyStrong" color="primary">
                {text}
              </Text>
            </Row>
          ))}
        </Card>
      </Part>
      <Part title="Where it stops being reliable">
        <Text>{limits}</Text>
      </Part>
    </Stack>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={3} variant="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { height: 1, backgroundColor: colors.divider },
}));
