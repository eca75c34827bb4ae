import { createContext, use, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type RefCallBack } from 'react-hook-form';

import type { FieldErrors } from '@/libs/forms/visible-errors';

import type { SchemaForm } from './use-schema-form';

interface FormScope {
  control: Control;
  errors: FieldErrors;
  setTypingIn: (name: string | null) => void;
}

const FormContext = createContext<FormScope | null>(null);

interface Props<Values extends FieldValues, Output> {
  form: Pick<SchemaForm<Values, Output>, keyof FormScope>;
  children: ReactNode;
}

/** Connects the fields inside it, each by its `name`, to a form. */
export function Form<Values extends FieldValues, Output>({
  form,
  children,
}: Props<Values, Output>): ReactNode {
  const { errors, setTypingIn } = form;
  const control = form.control as unknown as Control;
  return <FormContext value={{ control, errors, setTypingIn }}>{children}</FormContext>;
}

interface Field<Value> {
  value: Value;
  error: string | undefined;
  change: (value: Value) => void;
  /** Says whether more digits may be on their way, which holds errors back. */
  setTyping: (typing: boolean) => void;
  /** Lets a refused submit move to the field. */
  attach: RefCallBack;
}

export function useField<Value>(name: string): Field<Value> {
  const scope = use(FormContext);
  if (!scope) throw new Error('There is no Form above this field.');
  const { value, onChange, ref: attach } = useController({ control: scope.control, name }).field;
  return {
    value,
    error: scope.errors[name],
    change: onChange,
    setTyping: (typing) => scope.setTypingIn(typing ? name : null),
    attach,
  };
}
