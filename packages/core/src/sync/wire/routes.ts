import * as z from "zod";
import {
  hashSchema,
  publicKeySchema,
  recordJsonSchema,
  uuidSchema,
} from "../../records";

export const WIRE_LIMITS = {
  postsPerUpload: 100,
  /** A name and a room for each post. */
  recordsPerUpload: 200,
  feedPage: 50,
  /** A page of rooms or safety updates. */
  listPage: 100,
  /** Holds a full upload of the largest records, in base64. */
  jsonBytes: 8_000_000,
} as const;

/** Entries are read one by one, so that a bad one spoils no others. */
const entries = (most: number) =>
  z.array(z.unknown()).max(most, `must hold at most ${most}`);
const cursorSchema = z.string().max(200).nullable();

export const errorSchema = z.object({
  error: z.string().max(100),
  message: z.string().max(1_000),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const uploadSchema = z.object({
  posts: entries(WIRE_LIMITS.postsPerUpload),
  records: entries(WIRE_LIMITS.recordsPerUpload).optional(),
});

export const resultsSchema = z.object({
  results: z.array(
    z.object({
      /** Null for an entry that is not a record at all. */
      id: hashSchema.nullable(),
      status: z.enum(["accepted", "known", "rejected"]),
      reason: z.string().optional(),
      needsPhoto: z.boolean().optional(),
    }),
  ),
});
export type UploadResult = z.infer<typeof resultsSchema>["results"][number];

export const feedPageSchema = z.object({
  posts: entries(WIRE_LIMITS.feedPage),
  records: entries(WIRE_LIMITS.recordsPerUpload),
  nextCursor: cursorSchema,
});

export const onePostSchema = recordJsonSchema.extend({
  records: entries(WIRE_LIMITS.recordsPerUpload),
});

export const roomsPageSchema = z.object({
  rooms: entries(WIRE_LIMITS.listPage),
  nextCursor: cursorSchema,
});

export const safetyUploadSchema = z.object({
  updates: entries(WIRE_LIMITS.listPage),
});
export const safetyPageSchema = safetyUploadSchema.extend({
  nextCursor: cursorSchema,
});

export const storedPhotoSchema = z.object({ key: z.string().min(1).max(200) });

export const challengeSchema = z.object({ challenge: z.string().max(200) });

/** The key, and an `auth` record that it signed. */
export const linkSchema = recordJsonSchema.extend({
  publicKey: publicKeySchema,
});

export const tokenSchema = z.string().regex(/^[\w-]{16,200}$/);
export const sessionSchema = z.object({
  accountId: uuidSchema,
  token: tokenSchema,
});

/** A body and not a 204, which is what captive portals like to answer. */
export const doneSchema = z.object({ done: z.literal(true) });
