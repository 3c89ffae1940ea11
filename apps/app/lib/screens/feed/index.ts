export { ScopedPostList } from "./PostList";
