import { Failure } from "@osf/core/failure";
import { inert, print, say } from "../terminal";
import type { StoredReport } from "@osf/server";

interface ReportsOptions {
  data: string;
  databaseUrl?: string;
  all?: boolean;
  json?: boolean;
  handled?: string[];
}

function describe({
  id,
  reason,
  note,
  receivedAt,
  handledAt,
  postId,
  post,
}: StoredReport): string {
  const fields = {
    post: postId,
    author: post.authorKey,
    text: post.text,
    links: post.links.join(" "),
    source: post.source,
    area: post.areaLabel,
    photo: post.photoHash,
    note,
    handled: handledAt,
  };
  const lines = Object.entries(fields).flatMap(([label, value]) =>
    value ? `  ${label.padEnd(8)}${inert(value)}` : [],
  );
  return [`${id}  ${reason}  ${receivedAt}`, ...lines, ""].join("\n");
}

/** Each line is also a signed post, which `osf safety sign --show` can read. */
function toJsonLine({ record, ...report }: StoredReport): string {
  return JSON.stringify({ ...report, ...record });
}

export async function showReports(options: ReportsOptions): Promise<void> {
  const { openReportDesk } = await import("@osf/server");
  const desk = await openReportDesk({
    dataDir: options.data,
    databaseUrl: options.databaseUrl,
  });
  try {
    for (const id of options.handled ?? []) {
      const count = await desk.markHandled(id);
      if (count === 0)
        throw new Failure(
          "not_found",
          `No report or reported post has the id ${id}.`,
        );
      say(`Marked ${count} handled for ${id}.`);
    }
    if (options.handled) return;
    let listed = 0;
    for await (const report of desk.list(options.all ?? false)) {
      await print(options.json ? toJsonLine(report) : describe(report));
      listed++;
    }
    if (listed === 0) say("No reports are waiting.");
  } finally {
    await desk.close();
  }
}
