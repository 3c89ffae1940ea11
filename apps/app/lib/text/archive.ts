import { MAX_NOTE_CHARACTERS, PASSCODE_DIGITS } from "@osf/core/archive";
import { plural } from "./plural";

const duration = (seconds: number) =>
  seconds < 120
    ? plural(seconds, "second")
    : plural(Math.ceil(seconds / 60), "minute");

export const archive = {
  title: "Archive",
  unavailable: "The archive cannot be opened",
  locked: "The archive is locked",
  lockedHint: "Your saved posts are encrypted on this phone.",
  unlock: "Unlock",
  prompt: "Unlock your archive",
  lock: "Lock the archive",
  wait: (seconds: number) =>
    `Too many wrong passcodes. Try again in ${duration(seconds)}.`,
  passcode: {
    field: "Passcode",
    title: "Choose a passcode",
    why: `This phone has no screen lock, so ${PASSCODE_DIGITS} digits guard the archive. They cannot be recovered.`,
    choose: "New passcode",
    repeat: "Repeat the passcode",
    set: "Set passcode",
  },
  empty: "Nothing saved yet",
  emptyHint:
    "Open a post and choose Archive. The copy stays here even if the post is deleted.",
  save: {
    action: "Archive",
    title: "Save to the archive",
    message:
      "An encrypted copy stays on this phone, even if the post is deleted.",
    note: "Note (optional)",
    noteHint: "Only for you. It is never exported.",
    done: "Saved to the archive",
    saved: "In the archive",
  },
  savedOn: (date: string) => `Saved ${date}`,
  note: "Your note",
  damaged: "This copy is damaged and cannot be read.",
  standing: {
    warned: "Carries a safety warning",
    takenDown: "Taken down from feeds",
  },
  select: "Select",
  remove: "Remove",
  removeTitle: "Remove from the archive?",
  removeMessage: "This copy and its note are erased. That cannot be undone.",
  exportAll: (count: number) => `Export ${plural(count, "post")}`,
  exportSelected: (count: number) =>
    `Export ${count.toLocaleString("en")} selected`,
  exporting: "Exporting",
  exportingHint: "The bundle is not encrypted. Your notes are left out.",
  failures: {
    archive_locked: "Unlock the archive first.",
    passcode_invalid: `A passcode is ${PASSCODE_DIGITS} digits.`,
    passcode_mismatch: "The two passcodes differ.",
    passcode_wrong: "Wrong passcode.",
    passcode_wait: "Too many wrong passcodes. Wait, then try again.",
    note_too_long: `A note is at most ${MAX_NOTE_CHARACTERS} characters.`,
    copy_damaged:
      "One of these copies is damaged. Remove it, or select the others.",
  },
};
