import { createHash } from "node:crypto";
import { attachablePhotoSize, PHOTO_LIMITS } from "@osf/core/photos";
import { hashSchema } from "@osf/core/records";
import express from "express";
import { addPhoto, findPhoto, photoStands } from "../db/repositories/media";
import { parse, refusal } from "./errors";
import type { Context } from "../context";
import type { Router } from "express";

export function addMediaRoutes(router: Router, { db, writer }: Context): void {
  const jpegBody = express.raw({
    limit: PHOTO_LIMITS.bytes,
    type: () => true,
    inflate: false,
  });

  router.put("/media/:sha256", jpegBody, async (request, response) => {
    const hash = parse(hashSchema, request.params.sha256, "sha256");
    const jpeg = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    if (createHash("sha256").update(jpeg).digest("hex") !== hash)
      throw refusal("bad_request", "The bytes do not have that SHA-256.");
    if (!attachablePhotoSize(jpeg)) {
      throw refusal(
        "bad_request",
        `The photo must be a JPEG of at most ${PHOTO_LIMITS.edge} pixels a side.`,
      );
    }
    await writer.run(async (write) => {
      if (!(await photoStands(write.tx, hash)))
        throw refusal("not_found", "No post that is served here names it.");
      await addPhoto(write, hash, jpeg);
    });
    response.json({ key: hash });
  });

  router.get("/media/:sha256", async (request, response) => {
    const jpeg = await findPhoto(
      db,
      parse(hashSchema, request.params.sha256, "sha256"),
    );
    if (!jpeg) throw refusal("not_found", "No such photo is served here.");
    response.type("jpeg").send(jpeg);
  });
}
