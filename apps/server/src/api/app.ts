import cors from "cors";
import express from "express";
import { contentSecurityPolicy, noSniff } from "helmet";
import { limitByAddress } from "../rateLimit";
import { addAccountRoutes } from "./accounts";
import { answerErrors, refusal } from "./errors";
import { addMediaRoutes } from "./media";
import { addPostRoutes } from "./posts";
import { addSafetyRoutes } from "./safety";
import type { Context } from "../context";
import type { Express } from "express";

export function createApp(
  context: Context,
  hangUp: (tokenHashes: string[]) => void,
): Express {
  const app = express();
  app.disable("etag").disable("x-powered-by");
  app.use(
    // Nothing here is a page, whatever bytes an uploaded photo holds.
    contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"] },
    }),
    noSniff(),
    // Any origin: what is served is public, and tokens are never cookies.
    cors({ maxAge: 7_200 }),
    (_request, response, next) => {
      // A cached copy would outlive a takedown, and lie unsealed on a phone.
      response.setHeader("Cache-Control", "no-store");
      next();
    },
  );
  if (context.rateLimit > 0) app.use(limitByAddress(context));

  addPostRoutes(app, context);
  addMediaRoutes(app, context);
  addSafetyRoutes(app, context);
  addAccountRoutes(app, context, hangUp);
  app.get("/health", async (_request, response) => {
    await context.db
      .selectFrom("server_state")
      .select("stored_bytes")
      .execute();
    response.json({ status: "ok" });
  });

  app.use(() => {
    throw refusal("not_found", "There is no such route.");
  });
  app.use(answerErrors(context));
  return app;
}
