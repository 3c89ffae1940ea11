import {
  MAX_MESSAGE_CHARACTERS,
  MAX_PENDING,
  MAX_THREAD_BYTES,
  MAX_UNDELIVERED,
} from "@osf/core/connections";
import { plural } from "./plural";

export const connections = {
  title: "Connections",
  add: "Add by code",
  myCode: "My code",
  empty: "No connections yet",
  emptyHint:
    "Swap codes with someone to write to them in private. Only the two of you can read it.",
  groups: {
    pending_in: "Requests",
    accepted: "Accepted",
    pending_out: "Waiting for an answer",
  },
  checkFingerprint:
    "Anyone can choose any name. Accept only if the fingerprint matches the one in their Settings.",
  howRequestsTravel:
    "A request arrives when your phones are near with Discovery on, or both online with linked profiles.",
  accept: "Accept",
  reject: "Reject",
  rejectTitle: "Reject this request?",
  rejectMessage:
    "They are not told, and cannot ask again. To connect later, add their code.",
  unread: (count: number) => `${count.toLocaleString("en")} new`,
  code: {
    title: "Your connection code",
    hint: "Let them scan it, or send them the text. Whoever has it can ask to connect, and can tell which public posts are yours.",
    picture: "Your connection code as a QR code",
    copy: "Copy code",
    copied: "Copied",
  },
  adding: {
    title: "Add a connection",
    field: "Their connection code",
    hint: "It starts with OSF1. Spaces and capitals do not matter.",
    confirm: "Send request",
    scan: "Scan a QR code",
    viewfinder: "Camera view. Point it at their code.",
    noCamera:
      "The camera is off for this app, or unavailable. You can paste the code instead.",
    openSettings: "Open settings",
    outcomes: {
      requested: "Request on its way",
      already_requested: "You have already asked this person.",
      accepted: "They had asked too. You are connected.",
      already_accepted: "You are already connected.",
    },
  },
  notices: {
    request: "New connection request",
    accepted: "Your connection request was accepted",
    message: "New private message",
  },
  share: {
    action: "Share to connection",
    none: "You have no accepted connections yet. Add one in the Connections tab.",
    choose: "Choose who to send this post to.",
    done: "Added to your private thread",
  },
  thread: {
    title: "Private thread",
    missing: "This connection is not on this phone",
    empty: "No messages yet",
    emptyHint: "Only the two of you can read what is written here.",
    notAccepted: "Not connected yet",
    notAcceptedHint: "You can send messages once the request is accepted.",
    field: "Message",
    send: "Send",
    delivered: "Delivered",
    undelivered: "Not delivered yet",
    waiting: (count: number) => `${plural(count, "message")} waiting`,
    nearbyOnly:
      "Delivers when nearby with Discovery on, or online if you both have a linked profile.",
    resend: "Send again",
    sharedPost: "Shared a post",
    full: `This thread is full at ${MAX_THREAD_BYTES / 1e6} MB. New messages wait on their phone.`,
    clear: {
      action: "Clear thread",
      title: "Clear this thread?",
      message:
        "Its messages are erased from this phone for good, undelivered ones too. The other phone keeps its own.",
      confirm: "Clear",
    },
    withdraw: {
      action: "Withdraw request",
      title: "Withdraw this request?",
      message:
        "It is no longer sent. If it has arrived, accepting it will do nothing.",
      confirm: "Withdraw",
    },
    remove: {
      action: "Remove connection",
      title: "Remove this connection?",
      message:
        "They are not told, and nothing more is taken from them. The thread is hidden, and comes back if you add their code again.",
      confirm: "Remove",
    },
  },
  failures: {
    code_missing: "That is not a connection code. A code starts with OSF1.",
    code_damaged:
      "That code is damaged: a character is wrong or missing. Ask for it again.",
    code_too_new:
      "That code is from a newer version. Update this app to use it.",
    code_own: "That is your own code. Enter the other person's.",
    too_many_requests: `${MAX_PENDING} of your requests are unanswered. Withdraw one first.`,
    not_accepted: "You can send messages once the request is accepted.",
    message_invalid: `A message is 1 to ${plural(MAX_MESSAGE_CHARACTERS, "character")}.`,
    thread_full: "This thread is full. Clear it to write more.",
    too_many_undelivered: `${MAX_UNDELIVERED} messages are still waiting. You can write more once they are delivered.`,
  },
};
