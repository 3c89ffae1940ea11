export const mutes = {
  title: "Muted authors",
  explanation:
    "Their posts are hidden on this phone only. They are not told, and their posts still pass to phones nearby.",
  empty: "Nobody is muted",
  emptyHint: "To hide an author's posts, open one and choose Mute author.",
  since: (date: string) => `Muted ${date}`,
  mute: {
    action: "Mute author",
    title: "Mute this author?",
    message:
      "Their current and future posts will be hidden on this phone. You can unmute them in Settings.",
    confirm: "Mute",
    done: "Author muted",
  },
  unmute: "Unmute",
  unmuteAuthor: (author: string) => `Unmute ${author}`,
  unmuted: "Author unmuted",
  hiddenPost: "You muted this author",
};
