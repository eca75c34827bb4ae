import { useDeferredValue, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { Picker } from '@/components/controls/picker/Picker';
import { Section } from '@/components/layout/Section';
import type { Ingredient, ListInput } from '@/libs/calculators/declaration';
import { newRow } from '@/libs/calculators/values';
import { NO_ERRORS } from '@/libs/forms/visible-errors';
import { counted } from '@/libs/text/words';
import { useUnits } from '@/providers/display';

import { IngredientRow } from './IngredientRow';
import type { CalculatorForm } from './use-calculator-form';

interface Props {
  name: string;
  list: ListInput;
  form: CalculatorForm;
}

/** A long list opens with these, and the rest follow once they are on screen. */
const ROWS_IN_VIEW = 4;

/** Any number of grains or hop additions. A keystroke draws only the row that it changes. */
export function IngredientRows({ name, list, form }: Props): ReactNode {
  const { control, errors, setTypingIn } = form;
  const { fields, append, remove } = useFieldArray({
    control: control as unknown as Control<Record<string, Ingredient[]>>,
    name,
  });
  // The volume changes every row's share, and the result shouldn't wait for that.
  const shares = useDeferredValue(form.output?.shares);
  const drawn = useDeferredValue(Infinity, ROWS_IN_VIEW);
  const wrongPaths = Object.keys(errors);

  function add(row: Ingredient): void {
    const [firstColumn] = Object.keys(list.columns);
    append(row, { focusName: `${name}.${fields.length}.figures.${firstColumn}` });
  }

  return (
    <Section
      title={list.label}
      aside={fields.length > 0 ? counted(fields.length, list.noun) : undefined}
    >
      {fields.slice(0, drawn).map((row, index) => (
        <IngredientRow
          key={row.id}
          listName={name}
          index={index}
          title={row.name}
          share={shares?.[index]}
          columns={list.columns}
          control={control}
          errors={
            wrongPaths.some((path) => path.startsWith(`${name}.${index}.`)) ? errors : NO_ERRORS
          }
          setTypingIn={setTypingIn}
          onRemove={remove}
        />
      ))}
      <AddRow list={list} onAdd={add} />
    </Section>
  );
}

function AddRow({ list, onAdd }: { list: ListInput; onAdd: (row: Ingredient) => void }): ReactNode {
  const units = useUnits();
  return (
    <Picker
      title={`Search ${list.noun}s`}
      choices={(query) =>
        list
          .search(query)
          .map((found) => ({ value: found, label: found.name, caption: found.caption }))
      }
      chosen={[]}
      onPick={(found) => onAdd(newRow(list, found, units))}
    >
      {(open) => (
        <Button label={`Add ${list.noun}`} icon="plus" kind="tonal" compact onPress={open} />
      )}
    </Picker>
  );
}
