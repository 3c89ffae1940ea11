export * from "./area";
export type { InputFailure } from "./inputFailure";
export * from "./linkTarget";
export type { PostContent, PostInput } from "./postInput";
export * from "./publishPost";
export * from "./composer";
export * from "./draft";
