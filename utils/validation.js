import * as z from 'zod';

const MAX_NAME_LENGTH = 40;

/** The name of a macro, layout or goal. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

/** An integer from `min` to `max`, with one `message` for every violation. */
export function createRangeSchema(min, max, message) {
  return z.int(message).min(min, message).max(max, message);
}

/** Returns `{value}`, or `{error}` with the schema's first message. */
export function validateInput(schema, input) {
  const {success, data, error} = schema.safeParse(input);
  return success ? {value: data} : {error: error.issues[0].message};
}

export function buildCopyName(name) {
  const suffix = ' copy';
  const prefix = name.slice(0, MAX_NAME_LENGTH - suffix.length);
  // The cut can fall inside the surrogate pair of an emoji.
  return prefix.replace(/[\uD800-\uDBFF]$/, '').trim() + suffix;
}
