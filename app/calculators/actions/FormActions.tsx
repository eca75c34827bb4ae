import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { CalculatorForm } from '@/app/calculators/inputs/use-calculator-form';
import { Button } from '@/components/buttons/Button';
import { Columns } from '@/components/layout/Columns';
import { Sheet } from '@/components/overlays/Sheet';
import type { Calculator } from '@/libs/calculators/declaration';
import { fillFromBatch, fillsFromBatch } from '@/libs/calculators/from-batch';
import type { Values } from '@/libs/calculators/values';
import { changedFields } from '@/libs/forms/draft-fields';
import type { BatchLog } from '@/libs/records/batch-log';
import { useUnits } from '@/providers/display';
import { useBatches } from '@/providers/journal';
import { useMessages } from '@/providers/messages';

import { BatchChooser } from './BatchChooser';

interface Props {
  calculator: Calculator;
  form: CalculatorForm;
  /** What "Start again" puts in the form. */
  fresh: Values;
}

/** The two ways to replace what is typed. Both can be undone. */
export function FormActions({ calculator, form, fresh }: Props): ReactNode {
  const units = useUnits();
  const { toast, openToast } = useMessages();
  const fillable = useBatches().length > 0 && fillsFromBatch(calculator);
  const [choosing, setChoosing] = useState(false);
  const undoToast = useRef<unknown>(undefined);
  // Undo can't reach the form once the screen has closed.
  useEffect(
    () => () => {
      if (openToast.get() === undoToast.current) toast(null);
    },
    [openToast, toast],
  );

  function replace({ values, report }: { values: Values; report: string }): void {
    const before = form.values;
    if (values === before) return toast({ text: report });
    form.reset(values);
    toast({ text: report, action: { label: 'Undo', run: () => form.reset(before) } });
    undoToast.current = openToast.get();
  }

  function fill(log: BatchLog): void {
    setChoosing(false);
    replace(fillFromBatch(calculator, form.values, log, units));
  }

  return (
    <>
      <Columns gap="md" minWidth={160}>
        {fillable && (
          <Button
            label="Fill from batch"
            icon="notebook-outline"
            kind="plain"
            compact
            onPress={() => setChoosing(true)}
          />
        )}
        <Button
          label="Start again"
          icon="restore"
          disabled={Object.keys(changedFields(fresh, form.values)).length === 0}
          kind="plain"
          compact
          onPress={() => replace({ values: fresh, report: 'Inputs cleared' })}
        />
      </Columns>
      {choosing && (
        <Sheet title="Fill from batch" ownScroll onClose={() => setChoosing(false)}>
          <BatchChooser onChoose={fill} />
        </Sheet>
      )}
    </>
  );
}
