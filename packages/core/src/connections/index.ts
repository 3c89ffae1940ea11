export { MAX_THREAD_BYTES } from "./addressBook";
export { groupedCode } from "./connectionCode";
export * from "./connections";
export { MAX_MESSAGE_CHARACTERS } from "./envelopes";
export { MAX_PENDING } from "./mailroom";
export type { Notice } from "./mailroom";
