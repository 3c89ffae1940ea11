export { PostContent } from "./PostContent";
export type { PostFields } from "./PostContent";
export { HeldPhoto, PostPhoto } from "./PostPhoto";
export { shareBundle } from "./shareBundle";
