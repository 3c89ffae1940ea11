export { PostContent } from "./PostContent";
export { PostPhoto } from "./PostPhoto";
export { shareBundle } from "./shareBundle";
