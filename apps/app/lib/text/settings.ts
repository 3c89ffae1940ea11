import { MIN_PASSPHRASE_CHARACTERS } from "@osf/core/backup";

export const settings = {
  title: "Settings",
  profile: "Profile",
  fingerprintHint:
    "Anyone can take your name. This fingerprint of your key is yours alone.",
  rename: "Edit name",
  renameHint:
    "The new name shows on all your posts, as it reaches other phones.",
  mutes: "Muted authors",
  advanced: "Advanced",
  advancedHint: "Server, online account, backup and reset",
  identity: "This phone's identity",
  backup: {
    action: "Export identity backup",
    hint: "Keep your fingerprint on a new phone",
    message:
      "The file holds your signing key and name, not posts, connections or the archive. Whoever has it and the passphrase can post as you and read your private messages.",
    passphrase: "Passphrase",
    passphraseHint: `At least ${MIN_PASSPHRASE_CHARACTERS} characters; a few unrelated words are best. It cannot be recovered.`,
    repeat: "Repeat the passphrase",
    confirm: "Export",
  },
  restore: {
    action: "Restore a backup",
    title: "Restore your identity",
    message: "Enter the passphrase that this backup was sealed with.",
    confirm: "Restore",
  },
  reset: {
    action: "Reset device identity",
    hint: "Erase everything on this phone",
    title: "Erase everything?",
    message:
      "Your key, posts, photos, drafts, connections and archive are erased from this phone for good. Copies of your posts elsewhere remain, and so do exports that you saved or sent.",
    accountFirst: "Your online account is deleted first.",
    accountStays:
      "Your online account could not be deleted. If you erase now it stays on the server, and only a backup of your identity can delete it.",
    confirm: "Erase everything",
    anyway: "Erase anyway",
  },
  failures: {
    passphrase_short: `A passphrase is at least ${MIN_PASSPHRASE_CHARACTERS} characters.`,
    passphrase_mismatch: "The two passphrases differ.",
    passphrase_wrong:
      "Wrong passphrase, or the file was changed. Nothing was restored.",
    backup_unreadable: "That file is not an identity backup, or it is damaged.",
    backup_too_new:
      "That backup is from a newer version. Update this app to restore it.",
  },
};
