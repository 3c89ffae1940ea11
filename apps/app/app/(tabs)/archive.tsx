export { ArchiveScreen as default } from "../../lib/screens/archive";
