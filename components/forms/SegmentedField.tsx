import type { ReactNode } from 'react';

import { Segmented, type Choice } from '@/components/controls/Segmented';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './Form';

interface Props extends FieldProps {
  choices: readonly Choice<string>[];
}

/** A choice among a few, as a field of a form. */
export function SegmentedField({ name, label, hint, choices }: Props): ReactNode {
  const { value, change } = useField<string>(name);
  return (
    <FieldFrame label={label} hint={hint}>
      <Segmented label={label} choices={choices} value={value} onChange={change} />
    </FieldFrame>
  );
}
