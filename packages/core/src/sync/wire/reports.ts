import * as z from "zod";
import { countCharacters, recordJsonSchema, uuidSchema } from "../../records";

export const REPORT_REASONS = [
  "spam",
  "harassment",
  "violence",
  "sexual_minor",
  "misinformation",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** In Unicode code points. */
export const REPORT_NOTE_LIMIT = 500;

/** It carries the signed post, and nothing about who reported it. */
export const reportSchema = z.object({
  id: uuidSchema,
  post: recordJsonSchema,
  reason: z.enum(REPORT_REASONS),
  note: z
    .string()
    .refine(
      (note) => countCharacters(note) <= REPORT_NOTE_LIMIT,
      `must be at most ${REPORT_NOTE_LIMIT} characters`,
    )
    .nullable()
    .default(null),
});
export type ReportBody = z.infer<typeof reportSchema>;
