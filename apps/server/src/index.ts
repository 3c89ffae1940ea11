export type { StoredReport } from "./db/repositories/reports";
export { openReportDesk } from "./reportDesk";
export { startServer } from "./server";
export type { RunningServer, ServerOptions } from "./server";
