/** What the stand-in libraries keep. It outlives a relaunch of the app. */
export const device = {
  locked: false,
  freeBytes: Infinity,
  keychain: new Map<string, { value: string; accessible?: number }>(),
  mmkvFiles: new Map<
    string,
    { cipher: string; damaged: boolean; values: Map<string, ArrayBuffer> }
  >(),
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  /** The path that the file picker answers with. */
  picked: undefined as string | undefined,
};

/** As on iOS, the keychain stays. */
export function uninstall(): void {
  device.mmkvFiles.clear();
  device.files.clear();
  device.folders.clear();
}

export function newDevice(): void {
  uninstall();
  device.keychain.clear();
  Object.assign(device, {
    locked: false,
    freeBytes: Infinity,
    picked: undefined,
  });
}
