import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormProps } from 'react-hook-form';
import type { ZodType } from 'zod';

/** A form checked by a contract schema. It reaches zod through the schema alone, which keeps zod out of start-up. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  options?: UseFormProps<Values, unknown, Output>,
) {
  return useForm<Values, unknown, Output>({ resolver: standardSchemaResolver(schema), defaultValues, ...options });
}
