import { boolean, number, string } from 'yup';
import { countCharacters, hasInvisibleCharacters, normalizeText } from './text.js';

// yup coerces by default ("25" to 25). Restoring the original makes a wrong type a typeError.
const restoreOriginal = (_value, original) => original;
const normalizeOriginal = (_value, original) =>
  typeof original === 'string' ? normalizeText(original) : original;

// Printable ASCII without "/", except the ids that Firestore reserves: ".", ".." and "__*__". Any
// leading "_" is refused, because two ids joined by "_" could otherwise form a reserved one.
const DOCUMENT_ID = /^(?!\.\.?$|_)[!-.0-~]{1,128}$/;

// yup's own required() reports undefined, null and '' under three different error types.
const requiredStringSchema = string()
  .transform(normalizeOriginal)
  .nullable()
  .test('required', '${path} is required', (value) => Boolean(value));

export const booleanSchema = boolean().transform(restoreOriginal);
export const numberSchema = number().transform(restoreOriginal);
export const latitudeSchema = numberSchema.required().min(-90).max(90);
export const longitudeSchema = numberSchema.required().min(-180).max(180);
export const documentIdSchema = string().transform(restoreOriginal).required().matches(DOCUMENT_ID);

function createVisibleCharactersTest(isInvalid) {
  return {
    name: 'visibleCharacters',
    message: '${path} must not contain control or invisible characters',
    test: (value) => !value || !isInvalid(value),
  };
}

function createMaxLengthTest(maxLength) {
  return {
    name: 'maxLength',
    message: `\${path} must have at most ${maxLength} characters`,
    test: (value) => !value || countCharacters(value) <= maxLength,
  };
}

/** A required single line of text, normalised, with lengths counted in code points. */
export function createNameSchema({ minLength, maxLength }) {
  return requiredStringSchema
    .test(createVisibleCharactersTest(hasInvisibleCharacters))
    .test(
      'minLength',
      `\${path} must have at least ${minLength} characters`,
      (value) => !value || countCharacters(value) >= minLength,
    )
    .test(createMaxLengthTest(maxLength));
}

/** Optional normalised text that may contain line breaks and tabs. The default is ''. */
export function createMultilineTextSchema({ maxLength }) {
  return string()
    .transform(normalizeOriginal)
    .default('')
    .test(
      createVisibleCharactersTest((text) => hasInvisibleCharacters(text.replace(/[\n\t]/g, ' '))),
    )
    .test(createMaxLengthTest(maxLength));
}

/** A required member of `codes`. */
export function createEnumSchema(codes) {
  return requiredStringSchema.test(
    'oneOf',
    `\${path} must be one of ${codes.join(', ')}`,
    (value) => !value || codes.includes(value),
  );
}
