import { text } from "../../text";

const { tabs } = text.shell;

export const TABS = [
  { route: "index", path: "/", label: tabs.feed, icon: "newspaper" },
  { route: "nearby", path: "/nearby", label: tabs.nearby, icon: "radio" },
  {
    route: "connections",
    path: "/connections",
    label: tabs.connections,
    icon: "chatbubbles",
  },
  { route: "archive", path: "/archive", label: tabs.archive, icon: "archive" },
  {
    route: "settings",
    path: "/settings",
    label: tabs.settings,
    icon: "settings",
  },
] as const;
