import { hashSchema } from "@osf/core/records";
import {
  reportSchema,
  safetyUploadSchema,
  WIRE_LIMITS,
} from "@osf/core/sync/wire";
import * as z from "zod";
import { addReport } from "../db/repositories/reports";
import { addSafetyUpdate, safetyPage } from "../db/repositories/safetyUpdates";
import {
  checkEntries,
  inOrder,
  jsonBody,
  ONE_RECORD_BYTES,
  sendRecords,
} from "./bodies";
import { parse, refusal } from "./errors";
import { optionalParameter } from "./query";
import type { Context } from "../context";
import type { UploadResult } from "@osf/core/sync/wire";
import type { Router } from "express";

// A full server still hears reports, and always obeys a safety key.
const REPORT_HEADROOM = 1.05;
const SAFETY_HEADROOM = Infinity;
const SAFETY_UPDATE_BYTES = 1_000;

const safetyQuery = z.object({ cursor: optionalParameter(hashSchema) });

export function addSafetyRoutes(
  router: Router,
  { db, gate, now, writer }: Context,
): void {
  router.get("/safety-updates", async (request, response) => {
    const { cursor } = parse(safetyQuery, request.query);
    const { records, nextCursor } = await safetyPage(db, cursor);
    sendRecords(response, { updates: records, nextCursor });
  });

  router.post(
    "/safety-updates",
    jsonBody(SAFETY_UPDATE_BYTES * WIRE_LIMITS.listPage),
    async (request, response) => {
      const { updates } = parse(safetyUploadSchema, request.body);
      const checked = await checkEntries(gate, updates, "safety");
      const stored = await writer.run(async (write) => {
        const results: UploadResult[] = [];
        for (const update of checked.filter((entry) => entry.ok)) {
          const isNew = await addSafetyUpdate(write, update);
          results.push({ id: update.id, status: isNew ? "accepted" : "known" });
        }
        return results;
      }, SAFETY_HEADROOM);
      response.json({ results: inOrder(checked, stored) });
    },
  );

  router.post(
    "/reports",
    jsonBody(ONE_RECORD_BYTES),
    async (request, response) => {
      const report = parse(reportSchema, request.body);
      const post = (await checkEntries(gate, [report.post], "post"))[0]!;
      if (!post.ok) throw refusal("bad_request", `post: ${post.reason}`);
      await writer.run(
        (write) => addReport(write, report, post, now()),
        REPORT_HEADROOM,
      );
      response.json({ done: true });
    },
  );
}
