import { hashSchema, uuidSchema } from "@osf/core/records";
import { uploadSchema, WIRE_LIMITS } from "@osf/core/sync/wire";
import * as z from "zod";
import { feedReader, findPost } from "../db/repositories/feed";
import { addPosts } from "../db/repositories/posts";
import { roomsPage } from "../db/repositories/rooms";
import {
  checkEntries,
  inOrder,
  jsonBody,
  renderRecords,
  sendRecords,
} from "./bodies";
import { parse, refusal } from "./errors";
import { pageCache } from "./pageCache";
import { optionalParameter } from "./query";
import type { Context } from "../context";
import type { RecordJson } from "@osf/core/records";
import type { Router } from "express";

const NOT_A_CURSOR = "must be a nextCursor that this route gave";

const feedQuery = z.object({
  cursor: optionalParameter(
    z
      .string()
      .regex(/^\d{1,15}_\d{1,15}$/, NOT_A_CURSOR)
      .transform((cursor) => {
        const [sortAt, seq] = cursor.split("_");
        return { sortAt: Number(sortAt), seq: Number(seq) };
      }),
  ),
  room: optionalParameter(uuidSchema),
});

const roomsQuery = z.object({
  cursor: optionalParameter(
    z
      .string()
      .regex(/^\d{1,15}$/, NOT_A_CURSOR)
      .transform(Number),
  ),
});

export function addPostRoutes(
  router: Router,
  { db, gate, now, writer }: Context,
): void {
  const readFeed = feedReader(db);
  const cached = pageCache(db);

  router.get("/feed", async (request, response) => {
    const { cursor, room } = parse(feedQuery, request.query);
    const page = await cached(JSON.stringify([cursor, room]), async () =>
      renderRecords(await readFeed(cursor, room)),
    );
    sendRecords(response, page);
  });

  router.post(
    "/posts",
    jsonBody(WIRE_LIMITS.jsonBytes),
    async (request, response) => {
      const body = parse(uploadSchema, request.body);
      const [posts, records] = await Promise.all([
        checkEntries(gate, body.posts, "post"),
        checkEntries(gate, body.records ?? [], "name", "room"),
      ]);
      const stored = await writer.run((write) =>
        addPosts(
          write,
          posts.filter((post) => post.ok),
          records.filter((record) => record.ok),
          now(),
        ),
      );
      response.json({ results: inOrder(posts, stored) });
    },
  );

  router.get("/posts/:id", async (request, response) => {
    const found = await findPost(
      db,
      parse(hashSchema, request.params.id, "id"),
    );
    if (!found) throw refusal("not_found", "No such post is served here.");
    const post = JSON.parse(found.post) as RecordJson;
    sendRecords(response, { ...post, records: found.records });
  });

  router.get("/rooms", async (request, response) => {
    const { cursor } = parse(roomsQuery, request.query);
    const { records, nextCursor } = await roomsPage(db, cursor);
    sendRecords(response, { rooms: records, nextCursor });
  });
}
