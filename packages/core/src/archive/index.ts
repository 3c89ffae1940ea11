export * from "./archive";
export type { ArchivedPost } from "./archivedPost";
export type { ArchiveLock } from "./archiveLock";
export { PASSCODE_DIGITS } from "./passcode";
