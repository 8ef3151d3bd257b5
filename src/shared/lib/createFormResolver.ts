import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Reports the first issue of each field. Metro resolves `@hookform/resolvers/zod` to CommonJS,
 * which would add a second copy of react-hook-form to the phone bundles.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errorsByPath: Record<string, FieldError> = {};
    for (const { code, message, path } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
