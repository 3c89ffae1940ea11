import { BUNDLE_LIMITS } from "@osf/core/evidence";
import { plural } from "./plural";

export const post = {
  title: "Post",
  valid: "Valid signature",
  invalid: "Invalid signature",
  hops: (count: number) => plural(count, "hop"),
  fromGlobal: "From Global",
  dateDoubtful: "Date doubtful",
  dateDoubtfulDetail:
    "The signed date is over an hour from the age that this post arrived with. The author's clock or this phone's may be wrong.",
  unknownRoom: "Unknown room",
  source: (source: string) => `Source: ${source}`,
  readMore: "Read more",

  photo: "Photo attached to the post",
  photoMissing: "Photo not received yet",
  photoUnreadable: "This photo cannot be shown",
  photoProgress: (percent: number) => `${percent}% received`,

  notPassed: "Not passed on yet",
  passedTo: (count: number) => `Passed to ${plural(count, "phone")}`,
  turnOnNearby: "Turn on Nearby",
  sync: {
    pending: "Upload pending",
    uploaded: "Uploaded",
    failed: "Upload failed, will retry",
  },

  unreadable: "This post cannot be shown",
  damaged: "Its copy on this phone is damaged.",
  notHeld: "This phone does not hold that post",
  takenDown: "This post was taken down",
  takenDownHint: "A signed safety update hides it.",
  warned: "Safety warning",
  warnedHint:
    "A signed safety update warns that this post may be harmful or misleading.",
  showAnyway: "Show anyway",

  link: {
    open: (host: string) => `Open link to ${host}`,
    title: "Open this link?",
    goesTo: "It goes to",
    lookalike: (host: string) =>
      `It is written ${host}, with letters beyond a to z, which can imitate another site.`,
    privacy: "That site will see your internet address.",
    confirm: "Open",
    malformed: "This link is not a web address that can be opened.",
  },

  signature: {
    title: "Signature",
    checking: "Checking the signature",
    failed:
      "This copy does not match its signature. Do not trust or pass on its content.",
    key: "Public key",
    algorithm: "Algorithm",
    algorithmName: "Ed25519",
    hash: "Post hash (SHA-256)",
    photoHash: "Photo hash (SHA-256)",
    signedAt: "Signed at, by the author's clock",
    route: "Route, as reported by carriers (not signed)",
  },
  origins: {
    local: "Written on this phone",
    nearby: "Received nearby",
    global: "Fetched from Global",
  },

  export: {
    action: "Export evidence",
    hint: "A zip file that anyone can check with OpenSSL.",
    photosMissing: (count: number) =>
      `Exported without ${plural(count, "photo")} not received yet. The bundle says which.`,
  },
  delete: {
    action: "Delete from this phone",
    title: "Delete from this phone?",
    message:
      "This removes only your copy. Copies elsewhere remain, on other phones, relays and archives, and cannot be recalled.",
    confirm: "Delete",
    done: "Deleted from this phone",
    gone: "You deleted this post from this phone",
  },

  failures: {
    post_damaged: "The copy of a post on this phone fails its signature check.",
    export_cancelled: "The export was cancelled.",
    export_too_large: `One bundle holds up to ${plural(BUNDLE_LIMITS.posts, "post")} and ${BUNDLE_LIMITS.photoBytes / 1e6} MB of photos. Export fewer at once.`,
  },
};
