import { ValidationError } from 'yup';
import { DomainError, Reason } from '../domain/index.js';

/** Returns the normalised fields of `data` that `schema` declares, or throws INVALID_INPUT. */
export function parseInput(schema, data) {
  // yup's stripUnknown throws a TypeError on a key such as "constructor".
  const declaredFields = Object.keys(schema.fields).map((field) => [field, data?.[field]]);
  try {
    return schema.validateSync(Object.fromEntries(declaredFields), { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // error.message can quote the value, which may be a raw coordinate.
    throw new DomainError(Reason.INVALID_INPUT, `${error.path} failed the ${error.type} check.`, {
      field: error.path,
      type: error.type,
    });
  }
}
