import { generateKeyPairSync, sign } from "node:crypto";
import { toHex, toUtf8 } from "../bytes";
import { canonicalJson } from "../records";
import { crypto } from "./phones";
import type { PostBody, RoomBody, SafetyBody, SignedRecord } from "../records";

export function idOf(record: SignedRecord): string {
  return toHex(crypto.sha256(record.signed));
}

/** Someone with a key and no phone, who will sign anything. */
export class Author {
  private readonly keys = generateKeyPairSync("ed25519");
  readonly publicKey = this.keys.publicKey
    .export({ format: "der", type: "spki" })
    .subarray(-32)
    .toString("base64");

  signText(text: string): SignedRecord {
    const signed = toUtf8(text);
    return {
      signed,
      signature: new Uint8Array(sign(null, signed, this.keys.privateKey)),
    };
  }

  sign(body: object): SignedRecord {
    return this.signText(canonicalJson(body));
  }

  post(fields: Partial<PostBody> = {}): SignedRecord {
    return this.sign({
      areaLabel: null,
      authorKey: this.publicKey,
      createdAt: new Date().toISOString(),
      links: [],
      photoHash: null,
      roomId: null,
      source: null,
      text: "The bridge on the north road is closed.",
      ...fields,
    });
  }

  name(
    displayName: string,
    updatedAt = new Date().toISOString(),
  ): SignedRecord {
    return this.sign({
      type: "name",
      authorKey: this.publicKey,
      displayName,
      updatedAt,
    });
  }

  room(fields: Partial<RoomBody> = {}): SignedRecord {
    return this.sign({
      type: "room",
      areaLabel: null,
      createdAt: new Date().toISOString(),
      creatorKey: this.publicKey,
      eventDate: null,
      kind: "location",
      name: "North bridge",
      ...fields,
    });
  }

  safety(fields: Partial<SafetyBody>): SignedRecord {
    return this.sign({
      type: "safety",
      action: "hide",
      issuedAt: new Date().toISOString(),
      targetKey: null,
      targetPostId: null,
      ...fields,
    });
  }
}
