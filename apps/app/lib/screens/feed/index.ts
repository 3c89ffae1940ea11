export { PostList, ScopedPostList } from "./PostList";
