import type { ReportReason, SyncFailure } from "@osf/core/sync";

const DELETE_WORD = "DELETE";

export const online = {
  title: "Online",
  requiresConnection: "Requires connection.",
  global: {
    empty: "Nothing on Global yet",
    emptyHint: "Posts appear here once a phone that holds them gets online.",
    older: "Show older posts",
    syncFailed: "Sync did not finish",
  },
  profile: {
    title: "Online profile",
    deviceOnly: "Your profile is device-only",
    deviceOnlyHint:
      "Posting and Global need no account. Linking lets private messages travel over the internet too. The server learns your public key.",
    linked: "Your profile is linked",
    linkedHint:
      "Private messages also travel through the server, which cannot read them.",
    link: "Link online profile",
    unlink: "Unlink",
    unlinkTitle: "Unlink this phone?",
    unlinkMessage:
      "Private messages will travel nearby only. The online profile stays on the server, and you can link it again.",
    noServer: "Requires a server, which you can set in Advanced settings.",
  },
  server: {
    title: "Server",
    none: "None: this phone shares nearby only",
    address: "Server address",
    placeholder: "https://feed.example.org",
    addressHint: "Leave it empty to use no server.",
    message:
      "Your posts, and those that this phone carries, are uploaded to this server.",
    willUnlink: "Moving to another server unlinks your online profile.",
    restore: "Use the app's own server",
    meteredPhotos: "Upload others' photos on mobile data",
    meteredPhotosHint:
      "When off, photos that this phone carries wait for Wi-Fi.",
  },
  account: {
    delete: "Delete online account",
    deleteHint: "Your identity and posts stay on this phone.",
    notLinked: "No online profile is linked.",
    deleteTitle: "Delete your online account?",
    deleteMessage:
      "The server removes your profile and any private messages waiting for you. Your identity and posts stay on this phone. Posts already uploaded stay public.",
    word: DELETE_WORD,
    typeWord: `Type ${DELETE_WORD} to confirm`,
    typeWordHint: "In capital letters.",
    confirm: "Delete account",
    deleted: "Online account deleted.",
  },
  report: {
    title: "Report this post",
    message:
      "The server's operator gets the post and your reason, but not your name or key. This phone stops passing the post on.",
    reason: "Reason",
    reasons: {
      spam: "Spam",
      harassment: "Harassment",
      violence: "Violence",
      sexual_minor: "Sexual content involving a minor",
      misinformation: "Misinformation",
      other: "Other",
    } satisfies Record<ReportReason, string>,
    note: "Note (optional)",
    send: "Send report",
    action: "Report",
    sent: "Reported",
    sentHint: "The server's operator has your report.",
    queued: "Report queued",
    queuedHint: "It will be sent when this phone is online.",
  },
  linkedPost: {
    looking: "Looking for the post",
    offline: "It may arrive from a phone nearby, or once you are online.",
    unavailable:
      "It may have been deleted here or taken down, or it has not been uploaded yet.",
  },
  failures: {
    no_server: "No server is set. Add one in Advanced settings.",
    address_invalid: "Enter an address like https://feed.example.org.",
    address_not_https: "The address must start with https://.",
    offline:
      "The server could not be reached. Check your connection and try again.",
    timed_out: "The server did not answer in time. Try again.",
    not_our_server:
      "Something other than the server answered. This network may need you to sign in.",
    server_unavailable: "The server is unavailable. Try again later.",
    unauthorized: "The server did not accept this phone's sign-in.",
    not_found: "That could not be found.",
    rate_limited: "The server is busy. Try again in a minute.",
    server_full:
      "The server is full. Your posts stay on this phone and still travel nearby.",
    server_refused: "The server refused the request.",
    server_error: "The server had a fault. Nothing was lost: try again later.",
    report_invalid: "Choose a reason, and keep the note within its limit.",
  } satisfies Record<SyncFailure, string>,
};
