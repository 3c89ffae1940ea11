import pLimit from "p-limit";
import { toHex } from "../bytes";
import { jsonWrite } from "../store";
import { areaLabelOf, EMPTY_DRAFT, isBlank } from "./draft";
import type { Phone } from "../phone";
import type { PixelSize, PreparedPhoto } from "../photos";
import type { Draft } from "./draft";

const KEY = "draft";
const FILE_PREFIX = "draft-";

interface StoredDraft extends Omit<Draft, "photo"> {
  photo: (PixelSize & { file: string }) | null;
  /** The post that it was about to become. */
  postId: string | null;
}

/** The one unpublished draft, sealed in the vault. Calls run in order. */
export class DraftStore {
  private readonly inTurn = pLimit(1);
  private savedPhoto?: { photo: PreparedPhoto; file: string };

  constructor(private readonly phone: Phone) {}

  /** Also removes what a kill left: a published draft, or a stray photo. */
  load(): Promise<Draft> {
    return this.inTurn(async () => {
      const { vault, posts } = this.phone.store;
      const stored = vault.getJson<StoredDraft>(KEY);
      const published = stored?.postId && posts.entries().has(stored.postId);
      if (published) await this.write(undefined).catch(() => {});
      const draft = stored && !published ? await this.read(stored) : undefined;
      await this.removeOtherPhotos();
      return draft ?? EMPTY_DRAFT;
    });
  }

  /** With a `postId`, the draft counts as gone once that post is stored. */
  save(draft: Draft, postId: string | null = null): Promise<void> {
    return this.inTurn(async () => {
      const before = this.savedPhoto;
      let saved = before?.photo === draft.photo ? before : undefined;
      try {
        if (draft.photo) saved ??= await this.writePhoto(draft.photo);
      } finally {
        // A disk too full for the photo may still have room for the words.
        await this.write(
          isBlank(draft) ? undefined : storedForm(draft, saved?.file, postId),
        );
      }
      this.savedPhoto = saved;
      if (saved !== before) await this.removeOtherPhotos();
    });
  }

  private write(stored: StoredDraft | undefined): Promise<void> {
    return this.phone.store.vault.write([jsonWrite(KEY, stored)]);
  }

  private async read({
    photo,
    postId,
    ...fields
  }: StoredDraft): Promise<Draft> {
    const jpeg = photo && (await this.phone.store.vault.readFile(photo.file));
    if (!jpeg) return { ...fields, photo: null };
    const { file, ...size } = photo;
    this.savedPhoto = { file, photo: { ...size, jpeg } };
    return { ...fields, photo: this.savedPhoto.photo };
  }

  private async writePhoto(photo: PreparedPhoto) {
    const file = FILE_PREFIX + toHex(this.phone.ports.crypto.randomBytes(8));
    await this.phone.store.vault.writeFile(file, photo.jpeg);
    return { photo, file };
  }

  /** Never rejects: the next load tries again. */
  private async removeOtherPhotos(): Promise<void> {
    const { vault } = this.phone.store;
    const files = await vault.listFiles(FILE_PREFIX).catch(() => []);
    await Promise.allSettled(
      files
        .filter((file) => file !== this.savedPhoto?.file)
        .map((file) => vault.removeFile(file)),
    );
  }
}

function storedForm(
  { photo, ...fields }: Draft,
  file: string | undefined,
  postId: string | null,
): StoredDraft {
  return {
    ...fields,
    // Only ever the rounded label, and nothing of a half-typed position.
    area: fields.area === null ? null : (areaLabelOf(fields) ?? ""),
    photo:
      photo && file ? { file, width: photo.width, height: photo.height } : null,
    postId,
  };
}
