import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Form } from '@/components/forms/Form';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { dateOf } from '@/libs/dates/calendar';
import { formatAgo } from '@/libs/dates/format';
import { useToday } from '@/providers/today';

import type { RecordForm } from './use-record-form';

interface Props<Values extends FieldValues, Output> {
  form: RecordForm<Values, Output>;
  header: ReactNode;
  /** Without it there is no Save button yet. */
  saveLabel: string | null;
  onSave: (output: Output) => unknown;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  header,
  saveLabel,
  onSave,
  children,
}: Props<Values, Output>): ReactNode {
  const today = useToday();
  const dock = (
    <>
      {form.failure ? (
        <Banner tone="error" title={form.failure} lines={['What you entered is still here.']} />
      ) : null}
      {saveLabel ? <Button label={saveLabel} onPress={() => void form.submit(onSave)} /> : null}
    </>
  );
  return (
    <Screen header={header} dock={dock}>
      <ScrollBody>
        {form.resumedFrom ? (
          <Banner
            tone="info"
            icon="history"
            title="Picked up where you left off"
            lines={[
              `You began this ${formatAgo(dateOf(form.resumedFrom), today)} and it was not saved.`,
            ]}
            actions={[{ label: 'Start over', onPress: form.startOver }]}
          />
        ) : null}
        <Form form={form}>{children}</Form>
      </ScrollBody>
    </Screen>
  );
}
