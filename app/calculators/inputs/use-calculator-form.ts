import { useEffect, useState } from 'react';

import { useSchemaForm, type SchemaForm } from '@/components/forms/use-schema-form';
import type { Answer, Calculator } from '@/libs/calculators/declaration';
import { calculatorSchema } from '@/libs/calculators/schema';
import { startingValues, type Values } from '@/libs/calculators/values';
import { changedFields } from '@/libs/forms/draft-fields';
import { oncePer } from '@/libs/state/once-per';
import type { Units } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { useServices } from '@/providers/services';
import { useSetting } from '@/providers/settings';

export type CalculatorForm = SchemaForm<Values, Answer>;

/** What was left in each calculator, by id, for as long as the app runs. */
const leftIn = oncePer(() => new Map<string, Values>());

export function useCalculatorForm(calculator: Calculator): {
  form: CalculatorForm;
  /** The scale that the user says the digits are in. A unit switch overrules it. */
  scale: Partial<Units> | undefined;
  chooseScale: (scale: Partial<Units>) => void;
  /** What the form would start with in the current units. */
  fresh: Values;
} {
  const units = useUnits();
  const kept = leftIn(useServices());
  const fresh = startingValues(calculator, units, useSetting('calibTempC'));
  const [untouched] = useState(fresh);
  const [initial] = useState(() => kept.get(calculator.id) ?? fresh);
  const [chosen, setChosen] = useState<{ scale: Partial<Units>; under: Units }>();
  const scale = chosen?.under === units ? chosen.scale : undefined;
  const form = useSchemaForm(calculatorSchema(calculator, units, scale), initial);

  const { values } = form;
  useEffect(() => {
    // An untouched form isn't kept, so that it next starts with round figures in the units of the day.
    if (Object.keys(changedFields(untouched, values)).length > 0) kept.set(calculator.id, values);
    else kept.delete(calculator.id);
  }, [calculator.id, kept, untouched, values]);

  return { form, scale, chooseScale: (next) => setChosen({ scale: next, under: units }), fresh };
}
