import { Failure } from "@osf/core/failure";
import { preparePhoto } from "@osf/core/photos";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as Picker from "expo-image-picker";
import { decode, FLATTENING_FOLDER } from "./decode";
import { imageFile } from "./imageFile";
import type { PhotoOrigin, PickPhoto } from "./types";

export type { PhotoOrigin };

/** These ask for the file as it is: any other choice decodes it at full size. */
const UNTOUCHED: Picker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  preferredAssetRepresentationMode:
    Picker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

async function launch(origin: PhotoOrigin) {
  // The system's own picker needs no permission.
  if (origin === "library") return Picker.launchImageLibraryAsync(UNTOUCHED);
  if (!(await Picker.requestCameraPermissionsAsync()).granted)
    throw new Failure("camera_denied", "The camera permission was refused.");
  return Picker.launchCameraAsync(UNTOUCHED);
}

async function erase(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

/**
 * Removes every copy that picking leaves; the original holds its GPS tags. Run
 * at launch too, for what a kill left. Never rejects, and skips no copy.
 */
export async function erasePhotoCaches(): Promise<void> {
  await Promise.allSettled([
    ...["ImagePicker", "ImageManipulator", FLATTENING_FOLDER].map((name) =>
      erase(new Directory(Paths.cache, name)),
    ),
    // `loadAsync` always writes to this cache, and on iOS the original too.
    Image.clearDiskCache(),
  ]);
}

export const pickPhoto: PickPhoto = async (origin, onStep) => {
  let original: File | undefined;
  try {
    // The picker closes before it has copied, or downloaded, the file.
    onStep("checking");
    const uri = (await launch(origin)).assets?.[0]?.uri;
    if (!uri) return null;
    original = new File(uri);
    return await preparePhoto(
      { ...imageFile(original), decode: (header) => decode(uri, header) },
      onStep,
    );
  } finally {
    await Promise.allSettled([original && erase(original), erasePhotoCaches()]);
  }
};
