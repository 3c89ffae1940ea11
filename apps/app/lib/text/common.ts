export const common = {
  appName: "Offline Social Feed",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  continue: "Continue",
  done: "Done",
  loading: "Loading",
  retry: "Try again",
  save: "Save",
  counter: (count: number, most: number) =>
    `${count.toLocaleString("en")} / ${most.toLocaleString("en")}`,
  fingerprint: (fingerprint: string) => `Key fingerprint ${fingerprint}`,
  unexpected: (cause: string) => `Something went wrong: ${cause}`,
  failures: {
    file_too_large: "That file is too large to be a backup.",
    phone_in_use:
      "This phone is open in another tab. Close that tab, then try again.",
    name_invalid: "A name is 1 to 40 characters.",
    identity_key_lost:
      "Your signing key is missing from this phone's keystore. Reset the identity in Settings, then restore a backup or start again.",
    keystore_failed:
      "This phone's keystore did not answer. Unlock the phone and try again.",
    storage_failed:
      "Could not save. This phone's storage may be full: free some space and try again.",
    store_key_lost:
      "The key to this app's data is missing from the phone's keystore. Nothing was changed.",
    store_too_new:
      "Your data was saved by a newer version of this app. Update the app to open it. Nothing was changed.",
  },
};
