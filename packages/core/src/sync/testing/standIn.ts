import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { MemoryRoutes } from "./memoryRoutes";
import type { Answer, Call } from "./memoryRoutes";
import type { ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

/** A status is an error in the server's own words; a function answers by hand. */
export type Behaviour =
  | "normal"
  | "timeout"
  | "portal"
  | number
  | ((response: ServerResponse, call: Call) => unknown);

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

function send(response: ServerResponse, answer: Answer | number): void {
  if (answer instanceof Uint8Array) return void response.end(answer);
  const refused = typeof answer === "number";
  response
    .writeHead(refused ? answer : 200, { "Content-Type": "application/json" })
    .end(
      JSON.stringify(
        refused
          ? { error: "refused", message: "The stand-in says no." }
          : answer,
      ),
    );
}

/** An in-memory server on loopback, which can be told to fail. */
export async function startStandIn(safetyKeys: readonly string[] = []) {
  const routes = new MemoryRoutes(safetyKeys);
  const calls: Call[] = [];
  let rule: { behaviour: Behaviour; route: string } = {
    behaviour: "normal",
    route: "",
  };
  const isOn = (route: string) => (call: Call) =>
    `${call.method} ${call.url.pathname}`.startsWith(route);

  const server = createServer(async (request, response) => {
    for (const name of ["Origin", "Methods", "Headers"])
      response.setHeader(
        `Access-Control-Allow-${name}`,
        name === "Headers" ? "authorization, content-type" : "*",
      );
    if (request.method === "OPTIONS") return void response.end();
    const body = await buffer(request).catch(() => undefined);
    if (!body) return;
    const call = {
      method: request.method!,
      url: new URL(request.url!, "http://stand-in"),
      authorization: request.headers.authorization,
      body,
    };
    const behaviour = isOn(rule.route)(call) ? rule.behaviour : "normal";
    calls.push(call);
    if (behaviour === "normal") send(response, await routes.answer(call));
    else if (typeof behaviour === "number") send(response, behaviour);
    else if (typeof behaviour === "function") await behaviour(response, call);
    else if (behaviour === "portal")
      response
        .writeHead(200, { "Content-Type": "text/html" })
        .end("<!doctype html><title>Sign in to use this Wi-Fi</title>");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    /** The requests so far; `route` is how they begin, as in `PUT /media`. */
    calls: (route = "") => calls.filter(isOn(route)),
    behave(behaviour: Behaviour, route = "") {
      rule = { behaviour, route };
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
