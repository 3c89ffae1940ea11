export { ConnectionsScreen } from "./ConnectionsScreen";
export { ShareRow } from "./ShareRow";
