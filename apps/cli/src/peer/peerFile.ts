import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Failure } from "@osf/core/failure";
import { SECRET_NAMES } from "@osf/core/ports";
import * as z from "zod";
import type { SecretsPort } from "@osf/core/ports";

const FOLDER_FORMAT = 1;

const contentsSchema = z.object({
  format: z.number(),
  safetyKeys: z.array(z.string()),
  secrets: z.partialRecord(z.enum(SECRET_NAMES), z.string()),
});
type Contents = z.infer<typeof contentsSchema>;

function parse(path: string): Contents {
  let json: Partial<Contents> | undefined;
  try {
    json = JSON.parse(readFileSync(path, "utf8"));
  } catch (error) {
    // A syntax error's message would quote the keys.
    if (!(error instanceof SyntaxError)) throw error;
  }
  if (Number(json?.format) > FOLDER_FORMAT) {
    throw new Failure(
      "folder_too_new",
      `${path} was written by a newer version of osf. Update to open it; nothing was changed.`,
    );
  }
  const { data } = contentsSchema.safeParse(json);
  if (data) return data;
  throw new Failure(
    "folder_damaged",
    `${path} is damaged; nothing was changed.`,
  );
}

/** `peer.json`: the folder's format, its keys and the safety keys it obeys. */
export class PeerFile {
  private readonly path: string;
  private contents: Contents;

  constructor(folder: string) {
    this.path = join(folder, "peer.json");
    this.contents = existsSync(this.path)
      ? parse(this.path)
      : { format: FOLDER_FORMAT, safetyKeys: [], secrets: {} };
  }

  get safetyKeys(): string[] {
    return this.contents.safetyKeys;
  }

  setSafetyKeys(safetyKeys: string[]): void {
    this.save({ ...this.contents, safetyKeys });
  }

  readonly secrets: SecretsPort = {
    get: async (name) => this.contents.secrets[name],
    set: async (name, value) =>
      this.save({
        ...this.contents,
        secrets: { ...this.contents.secrets, [name]: value },
      }),
    remove: async (name) =>
      this.save({
        ...this.contents,
        secrets: { ...this.contents.secrets, [name]: undefined },
      }),
  };

  private save(contents: Contents): void {
    const draft = `${this.path}.new`;
    writeFileSync(draft, `${JSON.stringify(contents, null, 2)}\n`, {
      mode: 0o600,
      flush: true,
    });
    renameSync(draft, this.path);
    this.contents = contents;
  }
}
