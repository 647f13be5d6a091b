import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { describeError, getErrorCode } from './errors';

/** Returns a mutation's `onError` that shows an error with `code` under the field `name`. */
export function createFieldErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  name: FieldPath<Values>,
  code: string,
): (error: Error) => void {
  return (error) => {
    if (getErrorCode(error) === code) {
      setError(name, { message: describeError(error) }, { shouldFocus: true });
    }
  };
}
