// A form that is checked by the server's own schema, and shows the server's refusal beside the field that caused it.
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { describeRefusal } from '../../services/account/refusals';
import { refusalOf } from '../../services/serverClient';

interface ServerFormOptions<Values extends FieldValues, Output> {
  defaultValues: DefaultValues<Values>;
  send(values: Output): Promise<unknown>;
  /** By the refusal's code. Any other is the whole form's `problem`. */
  blame?: Record<string, FieldPath<Values>>;
}

export function useServerForm<Values extends FieldValues, Output>(
  schema: GenericSchema<Values, Output>,
  { defaultValues, send, blame = {} }: ServerFormOptions<Values, Output>,
) {
  const form = useForm<Values, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;
  const checkAndSend = form.handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      form.setError(blame[refusalOf(error)?.code ?? ''] ?? 'root', { type: 'custom', message: describeRefusal(error) });
    }
  });
  return {
    control: form.control,
    problem: errors.root?.message,
    clearErrors: () => form.clearErrors(),
    /** Safe for the keyboard's Go key too, which is not disabled while a request is under way. */
    submit: async () => (isSubmitting ? undefined : checkAndSend()),
  };
}
