import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldValues,
  type UseFormSetValue,
} from 'react-hook-form';

import type { FormSchema } from '@/libs/forms/fields';
import { visibleErrors, type FieldErrors } from '@/libs/forms/visible-errors';

export interface SchemaForm<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  values: Values;
  /** What the values mean, or undefined while any is missing or wrong. */
  output: Output | undefined;
  /** The errors worth showing now. */
  errors: FieldErrors;
  set: UseFormSetValue<Values>;
  reset: (values: Values) => void;
  /** Runs `onValid`, or else shows every error and moves to the first. */
  submit: (onValid: (output: Output) => unknown) => Promise<unknown>;
  setTypingIn: (name: string | null) => void;
}

/**
 * A form whose output and errors follow its values and its schema at every render. So an error
 * that spans two fields clears from either, and a unit switch rewords it at once.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: FormSchema<Values, Output>,
  initial: Values,
): SchemaForm<Values, Output> {
  const { control, setValue, reset, handleSubmit } = useForm<Values, unknown, Output>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
  });
  const values = useWatch({ control }) as Values;
  const [typingIn, setTypingIn] = useState<string | null>(null);
  const [submitted, setSubmitted] = useState(false);

  return {
    control,
    values,
    output: schema.safeParse(values).data,
    errors: visibleErrors(schema, values, { typingIn, submitted }),
    set: setValue,
    reset(next) {
      setSubmitted(false);
      reset(next);
    },
    submit(onValid) {
      setTypingIn(null);
      setSubmitted(true);
      return handleSubmit((output) => onValid(output))();
    },
    setTypingIn,
  };
}
