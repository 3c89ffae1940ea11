import { decode, encode } from "@msgpack/msgpack";
import { io } from "socket.io-client";
import { phoneName } from "./phoneName";

type Listener = (event: unknown) => void;
type Answer = { value?: unknown; error?: string };

const listeners = new Set<{ port: string; listener: Listener }>();

// Joins on first use, so that a tab refused its storage takes no radio either.
const socket = io({
  path: "/demo/hardware",
  query: { phone: phoneName },
  transports: ["websocket"],
  autoConnect: false,
  forceNew: true,
});

socket.on("event", (message: ArrayBuffer) => {
  const [port, event] = decode(message) as [string, unknown];
  for (const entry of [...listeners])
    if (entry.port === port) entry.listener(event);
});

// A demo that was restarted knows nothing of the links that this page had.
socket.io.on("reconnect", () => location.reload());

function call(port: string, method: string, args: unknown[]): Promise<unknown> {
  if (!socket.active) socket.connect();
  return new Promise((resolve, reject) =>
    socket.emit(
      "call",
      encode([port, method, args]),
      (message: ArrayBuffer) => {
        const { value, error } = decode(message) as Answer;
        if (error === undefined) resolve(value);
        else reject(new Error(error));
      },
    ),
  );
}

/** A piece of this phone's simulated hardware, which runs in `osf demo`. */
export function remotePort<Port extends object>(port: string): Port {
  function subscribe(listener: Listener) {
    const entry = { port, listener };
    listeners.add(entry);
    return () => void listeners.delete(entry);
  }
  return new Proxy({} as Port, {
    get: (_, method: string) =>
      method === "subscribe"
        ? subscribe
        : (...args: unknown[]) => call(port, method, args),
  });
}
