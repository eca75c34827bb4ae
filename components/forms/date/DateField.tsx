import type { ReactNode } from 'react';

import { FieldFrame, type FieldProps } from '@/components/forms/FieldFrame';
import { useField } from '@/components/forms/Form';
import { dateOf, middayOf, toMinute } from '@/libs/dates/calendar';
import { formatDate, formatMoment } from '@/libs/dates/format';
import { useToday } from '@/providers/today';

import { DateInput } from './DateInput';

const MODES = {
  date: { toDate: middayOf, fromDate: dateOf, inWords: formatDate },
  datetime: {
    toDate: (instant: string) => new Date(instant),
    fromDate: toMinute,
    inWords: formatMoment,
  },
};

interface Props extends FieldProps {
  /** The form holds a calendar date for `date`, and an instant for `datetime`. */
  mode?: keyof typeof MODES;
}

export function DateField({ name, label, hint, mode = 'date' }: Props): ReactNode {
  const { value, error, change } = useField<string>(name);
  const { toDate, fromDate, inWords } = MODES[mode];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateInput
        label={label}
        mode={mode}
        value={toDate(value)}
        text={inWords(value, useToday())}
        onChange={(picked) => change(fromDate(picked))}
      />
    </FieldFrame>
  );
}
