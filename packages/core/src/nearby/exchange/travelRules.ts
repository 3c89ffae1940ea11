import { roomIdOf } from "../../records";
import { WINDOW_MS } from "../../store";
import type { NewItem, Store } from "../../store";

/** Asked again just before each send, since a takedown may have come meanwhile. */
export function mayTravel(store: Store, item: NewItem): boolean {
  const { names, photos, posts, rooms } = store;
  switch (item.kind) {
    case "post": {
      const entry = posts.held(item.id);
      return entry !== undefined && store.isForwardable(entry);
    }
    case "room": {
      const room = rooms.get(roomIdOf(item.id));
      return room !== undefined && posts.ageOf(room) <= WINDOW_MS;
    }
    case "photo":
      return (
        photos.held(item.id) !== undefined &&
        posts.namingPhoto(item.id).some((entry) => store.isForwardable(entry))
      );
    case "name":
      return names.get(item.authorKey!)?.id === item.id;
    case "safety":
      return true;
  }
}

/** The photo of a post that was taken down or reported is left where it is. */
export function isWorthFetching(store: Store, hash: string): boolean {
  return (
    store.photos.isWanted(hash) &&
    store.posts.namingPhoto(hash).some((entry) => store.isShareable(entry))
  );
}
