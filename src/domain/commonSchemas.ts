import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp)), 'timestamp must be a valid date'),
);
