export { ArchiveRow } from "./ArchiveRow";
export { ArchiveScreen } from "./ArchiveScreen";
