import { existsSync } from "node:fs";
import { Failure } from "@osf/core/failure";
import { openDatabase } from "./db/database";
import { listReports, markHandled } from "./db/repositories/reports";
import { sqlitePath } from "./db/sqlite";
import type { DatabaseLocation } from "./db/database";

/** The operator's view of reports. It works while the server is running. */
export async function openReportDesk(location: DatabaseLocation) {
  if (!location.databaseUrl && !existsSync(sqlitePath(location.dataDir))) {
    throw new Failure(
      "no_database",
      `There is no server database in ${location.dataDir}.`,
    );
  }
  const { db } = await openDatabase(location);
  return {
    list: (includeHandled: boolean) => listReports(db, includeHandled),
    markHandled: (id: string) => markHandled(db, id, Date.now()),
    close: () => db.destroy(),
  };
}
