export * from "./area";
export type { InputFailure } from "./inputFailure";
export { cleanLink, cleanSource } from "./links";
export * from "./linkTarget";
export { cleanPost } from "./postInput";
export type { PostContent, PostInput } from "./postInput";
export * from "./publishPost";
export * from "./composer";
export * from "./draft";
