import * as z from "zod";
import { countCharacters, hasLoneSurrogate, LIMITS } from "./limits";

// A pattern and not `URL`, which parses differently on each platform.
// eslint-disable-next-line no-control-regex
const HTTP_LINK = /^https?:\/\/[^\s\x00-\x1f\x7f/\\?#][^\s\x00-\x1f\x7f]*$/i;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isHttpLink(text: string): boolean {
  return HTTP_LINK.test(text);
}

function characters(most: number, least = 1) {
  return z
    .string()
    .refine((text) => !hasLoneSurrogate(text), "holds a lone surrogate")
    .refine((text) => {
      const count = countCharacters(text);
      return count >= least && count <= most;
    }, `must be ${least} to ${most} characters`);
}

export const publicKeySchema = z
  .string()
  .regex(
    /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/,
    "must be a 32-byte key in base64",
  );
export const hashSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, "must be a SHA-256 in lower-case hex");
export const uuidSchema = z.string().regex(UUID, "must be a UUID");
export const timeSchema = z.iso.datetime({
  precision: 3,
  error: "must be a time like 2027-01-06T06:13:24.000Z",
});
export const displayNameSchema = characters(LIMITS.displayName);
const areaLabelSchema = characters(LIMITS.areaLabel).nullable();

// Keys stand in sorted order, which the gate relies on.
export const postSchema = z.strictObject({
  areaLabel: areaLabelSchema,
  authorKey: publicKeySchema,
  createdAt: timeSchema,
  links: z
    .array(
      characters(LIMITS.link).refine(isHttpLink, "must be an http(s) link"),
    )
    .max(LIMITS.links, `must be at most ${LIMITS.links}`),
  photoHash: hashSchema.nullable(),
  roomId: uuidSchema.nullable(),
  source: characters(LIMITS.source).nullable(),
  text: characters(LIMITS.text),
});

const nameSchema = z.strictObject({
  authorKey: publicKeySchema,
  displayName: displayNameSchema,
  type: z.literal("name"),
  updatedAt: timeSchema,
});

export const roomSchema = z.strictObject({
  areaLabel: areaLabelSchema,
  createdAt: timeSchema,
  creatorKey: publicKeySchema,
  eventDate: z.iso.date("must be a date like 2027-01-06").nullable(),
  kind: z.enum(["location", "event"]),
  name: characters(LIMITS.roomName, LIMITS.roomNameMin),
  type: z.literal("room"),
});

export const safetySchema = z
  .strictObject({
    action: z.enum(["hide", "warn", "revoke_key"]),
    issuedAt: timeSchema,
    targetKey: publicKeySchema.nullable(),
    targetPostId: hashSchema.nullable(),
    type: z.literal("safety"),
  })
  .refine(
    ({ action, targetKey, targetPostId }) =>
      targetKey !== null || (action !== "revoke_key" && targetPostId !== null),
    "names no target for its action",
  );

const authSchema = z.strictObject({
  authorKey: publicKeySchema,
  challenge: characters(200),
  origin: characters(LIMITS.link),
  type: z.literal("auth"),
});

export const SCHEMAS = {
  post: postSchema,
  name: nameSchema,
  room: roomSchema,
  safety: safetySchema,
  auth: authSchema,
};

export type RecordKind = keyof typeof SCHEMAS;
export type Body<Kind extends RecordKind = RecordKind> = z.infer<
  (typeof SCHEMAS)[Kind]
>;
export type PostBody = Body<"post">;
export type NameBody = Body<"name">;
export type RoomBody = Body<"room">;
export type SafetyBody = Body<"safety">;
