import { toHex, toUtf8 } from "../bytes";
import { Failure } from "../failure";
import { canonicalJson } from "../records";
import { EARLIEST_REAL_TIME, HOUR_MS } from "../store";
import { cleanPost } from "./postInput";
import type { Phone } from "../phone";
import type { PostInput } from "./postInput";

/**
 * Signs a post and stores it with its photo, which queues it for neighbours and
 * the server. Resolves to its id; after a `Failure`, nothing was stored.
 * `beforeSigning` learns the id while it can still call the post off.
 */
export async function publishPost(
  { identity, ports, store }: Phone,
  input: PostInput,
  beforeSigning?: (id: string) => Promise<void>,
): Promise<string> {
  const content = cleanPost(input);
  const authorKey = identity.required().publicKey;

  async function publish(photoHash: string | null): Promise<string> {
    const createdAt = new Date(ports.clock.now()).toISOString();
    const body = { ...content, authorKey, createdAt, photoHash };
    await beforeSigning?.(
      toHex(ports.crypto.sha256(toUtf8(canonicalJson(body)))),
    );
    return identity.publish(body);
  }

  const id = await (input.photo
    ? store.photos.attach(input.photo, publish)
    : publish(null));
  if (id) return id;
  throw new Failure("photo_damaged", "The photo is not one a post can hold.");
}

/** A date before the app was built cannot be right, and it would be signed. */
export function isClockBehind(now: number, builtAt: number): boolean {
  // The build machine's clock may itself be a little ahead.
  return now < Math.max(builtAt - HOUR_MS, EARLIEST_REAL_TIME);
}
