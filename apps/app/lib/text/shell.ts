export const shell = {
  navigation: "Main",
  tabs: {
    feed: "Feed",
    nearby: "Nearby",
    connections: "Connections",
    archive: "Archive",
    settings: "Settings",
  },
  bootFailed: "Your data could not be opened",
  crashed: "This screen stopped working",
  notFound: "There is nothing here",
  notFoundHint: "The link may be incomplete, or made for a newer version.",
  toFeed: "Go to the feed",
};
