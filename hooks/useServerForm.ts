import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { GenericSchema } from 'valibot';

import { getApiError, type QueryError } from '@/store/api/requestError';

import { useAction } from './useAction';

interface ServerFormOptions<Values> {
  schema: GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
}

interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => void;
  isPending: boolean;
  /** The failure of the last request, unless it is shown beside a field. */
  error: QueryError;
}

/** A form that validates with `schema` and shows the server's field errors beside its fields. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  send,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const form = useForm<Values>({ resolver: standardSchemaResolver(schema), defaultValues });
  const { run, isPending, error } = useAction((values: Values) => {
    Keyboard.dismiss();
    return send(values).catch((reason: QueryError) => {
      const fieldErrors = getApiError(reason)?.fields.filter(({ name }) => name in values) ?? [];
      if (fieldErrors.length === 0) throw reason;
      for (const { name, code } of fieldErrors.reverse()) {
        form.setError(name as Path<Values>, { message: code }, { shouldFocus: true });
      }
    });
  });
  return {
    form,
    submit: () => void form.handleSubmit((values) => run(values))(),
    isPending,
    error,
  };
}
