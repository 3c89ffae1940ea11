import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setImmediate } from "node:timers/promises";
import { describeError, Failure } from "@osf/core/failure";
import { Exchange } from "@osf/core/nearby/exchange";
import { say, untilStopped } from "../terminal";
import { formatAddress } from "./address";
import { socketStream } from "./socketStream";
import type { Address } from "./address";
import type { Session } from "@osf/core/nearby/exchange";
import type { Phone } from "@osf/core/phone";
import type { AddressInfo } from "node:net";

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_NEIGHBOURS = 64;

/** A timer would sleep for longer than a slice of work takes here. */
function exchangeOf(phone: Phone): Exchange {
  return new Exchange(phone, { pause: () => setImmediate() });
}

function postCounts(session: Session) {
  const { sent, received, rejected } = session.status();
  return { sent, received, rejected };
}

export async function listenUntilStopped(
  phone: Phone,
  address: Address,
): Promise<void> {
  const exchange = exchangeOf(phone);
  const sessions = new Set<Session>();
  const server = createServer(async (socket) => {
    const session = exchange.attach(socketStream(socket), {
      role: "responder",
      waitsForPhotos: true,
    });
    sessions.add(session);
    const { failure } = await session.closed;
    sessions.delete(session);
    say(
      `${failure ? `dropped a neighbour (${failure.message})` : "a neighbour left"}: ${JSON.stringify(postCounts(session))}`,
    );
  });
  server.maxConnections = MAX_NEIGHBOURS;
  await once(server.listen(address), "listening");
  const stopped = untilStopped();
  say(
    `listening on ${formatAddress({ ...address, port: (server.address() as AddressInfo).port })}`,
  );
  await stopped;
  server.close();
  await Promise.all(
    [...sessions].map((session) => (session.close(), session.closed)),
  );
}

export async function exchangeWith(phone: Phone, address: Address) {
  const socket = connect(address);
  try {
    await once(socket, "connect", {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
  } catch (cause) {
    socket.destroy();
    const { code, name } = cause as NodeJS.ErrnoException;
    const why =
      name === "AbortError" ? "no answer" : (code ?? describeError(cause));
    throw new Failure(
      "connect_failed",
      `Cannot connect to ${formatAddress(address)}: ${why}`,
      { cause },
    );
  }
  const session = exchangeOf(phone).attach(socketStream(socket), {
    role: "initiator",
  });
  const done = await session.settled();
  session.close();
  const { failure } = await session.closed;
  if (done) return postCounts(session);
  throw (
    failure ??
    new Failure(
      "link_lost",
      "The link dropped before the exchange was done. What arrived is stored; connect again for the rest.",
    )
  );
}
