import pLimit from "p-limit";
import { fromBase64, toBase64 } from "../bytes";
import { Failure } from "../failure";
import { KEY_BYTES } from "../ports";
import { fingerprintOf, randomUuid, readFields, signRecord } from "../records";
import { jsonWrite, withKeystore } from "../store";
import { cleanDisplayName } from "./displayName";
import type { ClockPort, CryptoPort, SecretsPort } from "../ports";
import type { Body, SignedRecord } from "../records";
import type { Intake, Store } from "../store";

const KEY = "identity";

export type IdentityFailure =
  | "name_invalid"
  | "no_identity"
  | "identity_exists"
  | "identity_key_lost"
  | "record_invalid";

export interface StoredIdentity {
  id: string;
  publicKey: string;
  createdAt: string;
  accountId: string | null;
}

export interface Profile extends StoredIdentity {
  displayName: string;
  fingerprint: string;
}

/** This phone's signing key. The seed stays in the keystore between uses. */
export class Identity {
  private stored?: StoredIdentity;
  // Two at once could leave one's seed beside the other's public key.
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: {
      clock: ClockPort;
      crypto: CryptoPort;
      secrets: SecretsPort;
    },
    private readonly store: Store,
    private readonly intake: Intake,
  ) {
    this.stored = store.vault.getJson(KEY);
  }

  /** Undefined before onboarding. */
  get publicKey(): string | undefined {
    return this.stored?.publicKey;
  }

  /** Undefined before onboarding. */
  profile(): Profile | undefined {
    if (!this.stored) return undefined;
    const { publicKey } = this.stored;
    return {
      ...this.stored,
      displayName: this.store.names.get(publicKey)?.displayName ?? "",
      fingerprint: fingerprintOf(this.ports.crypto, publicKey),
    };
  }

  /** Makes a new key, or takes the seed of one from a backup. */
  create(
    typedName: string,
    seed = this.ports.crypto.randomBytes(KEY_BYTES),
  ): Promise<Profile> {
    return this.inTurn(() => this.createFrom(typedName, seed));
  }

  private async createFrom(
    typedName: string,
    seed: Uint8Array,
  ): Promise<Profile> {
    const { clock, crypto, secrets } = this.ports;
    const displayName = cleanDisplayName(typedName);
    if (this.stored)
      throw new Failure<IdentityFailure>(
        "identity_exists",
        "This phone already has an identity.",
      );
    const publicKey = toBase64(crypto.ed25519PublicKey(seed));
    await withKeystore(() => secrets.set("identity-seed", toBase64(seed)));
    await this.signName(seed, publicKey, displayName);
    // Written last: until then, a crash only means onboarding again.
    await this.save({
      id: randomUuid(crypto),
      publicKey,
      createdAt: new Date(clock.now()).toISOString(),
      accountId: null,
    });
    return this.profile()!;
  }

  async rename(typedName: string): Promise<void> {
    const displayName = cleanDisplayName(typedName);
    await this.signName(
      await this.seed(),
      this.required().publicKey,
      displayName,
    );
    this.store.events.emit("changed", "identity");
  }

  setAccountId(accountId: string | null): Promise<void> {
    return this.save({ ...this.required(), accountId });
  }

  required(): StoredIdentity {
    if (this.stored) return this.stored;
    throw new Failure<IdentityFailure>(
      "no_identity",
      "This phone has no identity yet.",
    );
  }

  async seed(): Promise<Uint8Array> {
    this.required();
    const seed = await withKeystore(() =>
      this.ports.secrets.get("identity-seed"),
    );
    if (seed) return fromBase64(seed);
    throw new Failure<IdentityFailure>(
      "identity_key_lost",
      "The signing key is missing from the keystore.",
    );
  }

  /** Signs known kinds of record only, never bytes that someone else chose. */
  async sign(body: Body): Promise<SignedRecord> {
    const reading = readFields(body);
    if ("reason" in reading)
      throw new Failure<IdentityFailure>("record_invalid", reading.reason);
    return signRecord(this.ports.crypto, await this.seed(), body);
  }

  /** Signs a post or a room and stores it. Resolves to the record's id. */
  async publish(body: Body<"post" | "room">): Promise<string> {
    return this.keep(await this.sign(body));
  }

  private async keep(record: SignedRecord): Promise<string> {
    const verdict = (
      await this.intake.admit([{ record, ageMs: 0 }], {
        origin: "local",
        contact: 0,
      })
    )[0]!;
    if (verdict.status === "rejected")
      throw new Failure<IdentityFailure>("record_invalid", verdict.reason);
    return verdict.id;
  }

  private async signName(
    seed: Uint8Array,
    authorKey: string,
    displayName: string,
  ): Promise<void> {
    // The newest name wins, so it is dated after the last whatever the clock says.
    const before = this.store.names.get(authorKey);
    const earliest = before ? Date.parse(before.updatedAt) + 1 : 0;
    const updatedAt = new Date(
      Math.max(this.ports.clock.now(), earliest),
    ).toISOString();
    await this.keep(
      await signRecord(this.ports.crypto, seed, {
        type: "name",
        authorKey,
        displayName,
        updatedAt,
      }),
    );
  }

  private async save(identity: StoredIdentity): Promise<void> {
    await this.store.vault.write([jsonWrite(KEY, identity)]);
    this.stored = identity;
    this.store.events.emit("changed", "identity");
  }
}
