import type { ReactNode } from 'react';

import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { Columns } from '@/components/layout/Columns';
import { Stack } from '@/components/layout/Stack';
import type { Calculator, Input } from '@/libs/calculators/declaration';
import { unitsFor } from '@/libs/calculators/values';
import type { Units } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';

import { IngredientRows } from './IngredientRows';
import { Presets } from './Presets';
import { ScaleSwitch } from './ScaleSwitch';
import type { CalculatorForm } from './use-calculator-form';

interface ScaleProps {
  scale: Partial<Units> | undefined;
  onScale: (scale: Partial<Units>) => void;
}

interface Props extends ScaleProps {
  calculator: Calculator;
  form: CalculatorForm;
}

type Named = [name: string, input: Input];

const isPlain = ([, input]: Named): boolean =>
  input.kind === 'number' && !input.presets && !input.choosesScale;

/** Plain numbers that follow each other share lines. Anything else has its own. */
function inBlocks(inputs: Calculator['inputs']): Named[][] {
  const blocks: Named[][] = [];
  for (const named of Object.entries(inputs)) {
    const last = blocks.at(-1);
    if (isPlain(named) && last?.every(isPlain)) last.push(named);
    else blocks.push([named]);
  }
  return blocks;
}

export function Inputs({ calculator, form, scale, onScale }: Props): ReactNode {
  return (
    <Form form={form}>
      {inBlocks(calculator.inputs).map((block, index) => (
        <Columns key={index} gap="md">
          {block.map(([name, input]) =>
            input.kind === 'list' ? (
              <IngredientRows key={name} name={name} list={input} form={form} />
            ) : (
              <SingleInput key={name} name={name} input={input} scale={scale} onScale={onScale} />
            ),
          )}
        </Columns>
      ))}
    </Form>
  );
}

function SingleInput({
  name,
  input,
  scale,
  onScale,
}: ScaleProps & { name: string; input: Exclude<Input, { kind: 'list' }> }): ReactNode {
  const current = useUnits();
  if (input.kind === 'choice') {
    const choices = Object.entries(input.choices).map(([value, label]) => ({ value, label }));
    return <SegmentedField name={name} label={input.label} choices={choices} />;
  }
  const { label, hint, limits, presets, choosesScale } = input;
  const units = unitsFor(input, current, scale);
  return (
    <Stack gap="sm">
      <NumberField name={name} label={label} hint={hint} limits={limits} units={units} />
      {choosesScale && <ScaleSwitch name={name} input={input} units={units} onScale={onScale} />}
      {presets && <Presets name={name} limits={limits} presets={presets} />}
    </Stack>
  );
}
