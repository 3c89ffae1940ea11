import mitt from "mitt";
import pLimit from "p-limit";
import { fromBase64, toBase64, toHex, toUtf8 } from "../bytes";
import { buildBundleFrom, gatherEvidence } from "../evidence";
import { Failure } from "../failure";
import { KEY_BYTES } from "../ports";
import { countCharacters, recordFromJson, recordToJson } from "../records";
import { jsonWrite, Table, Vault } from "../store";
import { describeCopy } from "./archivedPost";
import { ArchiveLock } from "./archiveLock";
import type { Bundle, BundleOptions, Evidence } from "../evidence";
import type { Phone } from "../phone";
import type { ArchivedPost, Copy } from "./archivedPost";

export const MAX_NOTE_CHARACTERS = 500;
// MMKV maps its whole file into memory, so photos are kept beside it.
const photoFile = (key: string) => `archived-${key}`;

const positionOf = (key: string) => parseInt(key, 10);

/**
 * Full copies of posts, under a key of their own. A post can be saved while the
 * archive is locked; nothing can be read or removed.
 *
 * A copy's key is its position and a keyed hash of its post's id, so that the
 * list is ordered and searched without unsealing it, and names no post.
 */
export class Archive {
  readonly events = mitt<{ changed: undefined }>();
  readonly lock: ArchiveLock;
  private readonly copies: Table<Copy>;
  /** The posts whose photos had not arrived when they were saved. */
  private readonly incomplete: Table<string>;
  private readonly inTurn = pLimit(1);

  private constructor(
    private readonly phone: Phone,
    private readonly vault: Vault,
    private readonly salt: Uint8Array,
  ) {
    const announce = () => this.events.emit("changed");
    this.lock = new ArchiveLock(vault, phone.ports, announce);
    this.copies = new Table(vault, "copy", announce);
    this.incomplete = new Table(vault, "incomplete");
    phone.store.events.on("changed", this.onStoreChanged);
  }

  static async open(phone: Phone): Promise<Archive> {
    const vault = await Vault.open(phone.ports, "archive");
    let salt = vault.getJson<string>("salt");
    if (!salt) {
      salt = toBase64(phone.ports.crypto.randomBytes(KEY_BYTES));
      await vault.write([jsonWrite("salt", salt)]);
    }
    const archive = new Archive(phone, vault, fromBase64(salt));
    archive.onStoreChanged("photos");
    return archive;
  }

  close(): Promise<void> {
    this.phone.store.events.off("changed", this.onStoreChanged);
    this.lock.close();
    return this.vault.close();
  }

  /** Even whether it holds a post is kept back while it is locked. */
  shows(postId: string): boolean {
    return this.lock.isOpen && this.keyOf(postId) !== undefined;
  }

  /** Saving a post again keeps the first copy, and adds to its note. */
  save(postId: string, typedNote = ""): Promise<void> {
    return this.inTurn(async () => {
      const note = typedNote.trim() || null;
      if (countCharacters(note ?? "") > MAX_NOTE_CHARACTERS)
        throw new Failure(
          "note_too_long",
          `A note is at most ${MAX_NOTE_CHARACTERS} characters.`,
        );
      const held = this.keyOf(postId);
      const first = held && this.copies.get(held);
      if (first) {
        const notes = [...new Set([first.note, note])].filter(Boolean);
        await this.copies.set(held, {
          ...first,
          note: notes.join("\n\n") || null,
        });
      } else {
        const savedAt = new Date(this.phone.ports.clock.now()).toISOString();
        await this.copy(held ?? this.nextKey(postId), {
          postId,
          savedAt,
          note,
        });
      }
      await this.phone.store.posts.mark([postId], { archived: true });
    });
  }

  /** Newest first. */
  keys(): string[] {
    this.lock.requireOpen();
    return [...this.copies.keys()].sort(
      (a, b) => positionOf(b) - positionOf(a),
    );
  }

  /** Undefined when the stored copy is damaged. */
  post(key: string): ArchivedPost | undefined {
    this.lock.requireOpen();
    const copy = this.copies.get(key);
    return copy && describeCopy(this.phone, copy);
  }

  async photo(key: string): Promise<Uint8Array | undefined> {
    this.lock.requireOpen();
    return this.vault.readFile(photoFile(key));
  }

  remove(key: string): Promise<void> {
    return this.inTurn(async () => {
      this.lock.requireOpen();
      const postId = this.copies.get(key)?.postId;
      // The copy goes last, so that a crash leaves something to remove again.
      if (postId)
        await this.phone.store.posts.mark([postId], { archived: false });
      await this.incomplete.remove(key);
      await this.vault.removeFile(photoFile(key));
      await this.copies.remove(key);
    });
  }

  /** One evidence bundle. Notes are private and stay behind. */
  async export(
    keys: readonly string[],
    options?: BundleOptions,
  ): Promise<Bundle> {
    this.lock.requireOpen();
    const sources = keys.map((key) => () => this.evidence(key));
    return buildBundleFrom(this.phone, sources, options);
  }

  private async evidence(key: string): Promise<Evidence> {
    const copy = this.copies.get(key);
    if (!copy)
      throw new Failure("copy_damaged", "An archived copy is damaged.");
    return {
      record: recordFromJson(copy.record),
      related: copy.related.map(recordFromJson),
      photo: await this.vault.readFile(photoFile(key)),
    };
  }

  private async copy(
    key: string,
    entry: Pick<Copy, "postId" | "savedAt" | "note">,
  ): Promise<void> {
    const { phone } = this;
    const { postId } = entry;
    const photoHash = phone.store.posts.held(postId)?.photoHash;
    const { record, related, photo } = await gatherEvidence(phone, postId);
    if (photo) await this.vault.writeFile(photoFile(key), photo);
    else if (photoHash) await this.incomplete.set(key, postId);
    await this.copies.set(key, {
      ...entry,
      record: recordToJson(record),
      related: related.map(recordToJson),
      hasPhoto: photo !== undefined,
    });
    if (photo && this.incomplete.get(key)) await this.incomplete.remove(key);
  }

  /** A failure leaves the copy on the list, for the next photo or launch. */
  private readonly onStoreChanged = (topic: string): void => {
    if (topic !== "photos" || this.incomplete.keys().size === 0) return;
    this.inTurn(() => this.addArrivedPhotos()).catch(() => {});
  };

  private async addArrivedPhotos(): Promise<void> {
    const { photos, posts } = this.phone.store;
    for (const key of [...this.incomplete.keys()]) {
      const photoHash = posts.held(this.incomplete.get(key) ?? "")?.photoHash;
      const copy = photoHash && photos.held(photoHash) && this.copies.get(key);
      if (copy) await this.copy(key, copy);
    }
  }

  private tagOf(postId: string): string {
    const hash = this.phone.ports.crypto.hmacSha256(this.salt, toUtf8(postId));
    return toHex(hash.subarray(0, 16));
  }

  private keyOf(postId: string): string | undefined {
    const tag = this.tagOf(postId);
    return [...this.copies.keys()].find((key) => key.endsWith(tag));
  }

  private nextKey(postId: string): string {
    const last = [...this.copies.keys()].reduce(
      (most, key) => Math.max(most, positionOf(key)),
      0,
    );
    return `${last + 1}-${this.tagOf(postId)}`;
  }
}
