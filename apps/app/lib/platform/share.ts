import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { writeWhole } from "./device/writeWhole";
import { checkPickedSize } from "./pickedFile";
import type { PickedFile } from "./pickedFile";

const sharedFolder = () => new Directory(Paths.cache, "shared");

/**
 * Opens the system's share sheet. The file outlives the sheet, since the chosen
 * app may read it later; the next export, launch or reset removes it.
 */
export async function shareFile(
  name: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  await eraseSharedFiles();
  const folder = sharedFolder();
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  writeWhole(file, bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Null when the user picks nothing. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
  if (!file) return null;
  try {
    checkPickedSize(file.size);
    return { name: file.name, bytes: await file.bytes() };
  } finally {
    // iOS hands over a copy; Android, the user's own file.
    if (Platform.OS === "ios") file.delete();
  }
}

export async function eraseSharedFiles(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
