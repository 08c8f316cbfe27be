import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** The output of `Date.prototype.toISOString`, which sorts chronologically as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp)), 'timestamp must be a valid date'),
);
