import { checkPickedSize } from "./pickedFile";
import type { PickedFile } from "./pickedFile";

const offered = new Set<string>();

export async function shareFile(
  name: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  await eraseSharedFiles();
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }),
  );
  offered.add(link.href);
  link.click();
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  checkPickedSize(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** What the browser has already downloaded is out of a page's reach. */
export async function eraseSharedFiles(): Promise<void> {
  offered.forEach((url) => URL.revokeObjectURL(url));
  offered.clear();
}
