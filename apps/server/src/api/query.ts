import * as z from "zod";

/** `?cursor=` with nothing after it is the same as leaving it out. */
export function optionalParameter<T>(schema: z.ZodType<T>) {
  return z.preprocess((value) => value || undefined, schema.optional());
}
