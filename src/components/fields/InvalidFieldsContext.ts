import { createContext } from 'react';
import { UserFacingError } from '../../utils/UserFacingError';

/**
 * A form provides a set, and each NumberField inside it keeps its label there
 * while its text is invalid. Such text never reaches the form's values.
 */
export const InvalidFieldsContext = createContext<Set<string> | null>(null);

/** Call before saving a form. */
export function assertFieldsValid(invalidLabels: ReadonlySet<string>): void {
  const [firstLabel] = invalidLabels;
  if (firstLabel !== undefined) {
    throw new UserFacingError(`Correct “${firstLabel}” first`);
  }
}
