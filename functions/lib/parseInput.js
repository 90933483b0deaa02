import { ValidationError } from 'yup';
import { DomainError, Reason } from '../domain/index.js';

// yup throws a TypeError on an object that shadows a member such as "constructor" or "toString".
const omitPrototypeKeys = (key, value) => (key in Object.prototype ? undefined : value);

/** Returns the normalised fields of `data` that `schema` declares, or throws INVALID_INPUT. */
export function parseInput(schema, data) {
  const declaredFields = Object.keys(schema.fields).map((field) => [field, data?.[field]]);
  const input = JSON.parse(JSON.stringify(Object.fromEntries(declaredFields), omitPrototypeKeys));
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // error.message can quote the value, which may be a raw coordinate.
    throw new DomainError(Reason.INVALID_INPUT, `${error.path} failed the ${error.type} check.`, {
      field: error.path,
      type: error.type,
    });
  }
}
