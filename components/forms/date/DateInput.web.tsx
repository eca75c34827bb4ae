import { useState, type ReactNode } from 'react';

import { FieldBox } from '@/components/forms/FieldFrame';
import { dateOf, middayOf, wallClock } from '@/libs/dates/calendar';
import { useColors } from '@/providers/theme';
import { SIZE } from '@/theme/space';
import { FONTS } from '@/theme/type';

import type { DateInputProps } from './DateInput.types';

const MODES = {
  date: { type: 'date', min: '1900-01-01', max: '2999-12-31', show: dateOf, read: middayOf },
  datetime: {
    type: 'datetime-local',
    min: '1900-01-01T00:00',
    max: '2999-12-31T23:59',
    show: wallClock,
    read: (text: string) => new Date(text),
  },
};

/** The browser's own date input. */
export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { show, read, ...attributes } = MODES[mode];
  // What the input holds while it has focus, which may be half a date.
  const [editing, setEditing] = useState<string | null>(null);
  return (
    <FieldBox focused={editing !== null}>
      <input
        {...attributes}
        required
        aria-label={label}
        value={editing ?? show(value)}
        onFocus={() => setEditing(show(value))}
        onBlur={() => setEditing(null)}
        onChange={({ target }) => {
          if (editing !== null) setEditing(target.value);
          if (target.validity.valid) onChange(read(target.value));
        }}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: SIZE.touch,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: `16px ${FONTS.regular}`,
          color: useColors().text,
        }}
      />
    </FieldBox>
  );
}
