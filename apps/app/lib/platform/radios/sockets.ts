import TcpSocket from "react-native-tcp-socket";
import type { WifiDirectPort, WifiEvent } from "@osf/core/nearby/links";

type Socket = InstanceType<typeof TcpSocket.Socket>;

type Sockets = Pick<
  WifiDirectPort,
  "listen" | "stopListening" | "dial" | "send" | "closeSocket"
>;

interface OpenSocket {
  socket: Socket;
  /** Senders waiting for room. */
  waiting: (() => void)[];
}

/** TCP inside a Wi-Fi Direct group. */
export function createSockets(emit: (event: WifiEvent) => void): Sockets {
  const open = new Map<number, OpenSocket>();
  let lastId = 0;
  let closeServer: (() => void) | undefined;

  const release = ({ waiting }: OpenSocket) =>
    waiting.splice(0).forEach((resolve) => resolve());

  function end(id: number) {
    const entry = open.get(id);
    if (!entry) return;
    open.delete(id);
    entry.socket.destroy();
    release(entry);
    emit({ type: "closed", socket: id });
  }

  function adopt(socket: Socket, dialled: boolean) {
    const id = ++lastId;
    const entry: OpenSocket = { socket, waiting: [] };
    open.set(id, entry);
    socket.setNoDelay(true);
    socket.on("data", (data) => {
      if (!open.has(id) || typeof data === "string") return;
      // A Buffer's `slice` does not copy, so core is given a plain view.
      const bytes = new Uint8Array(data.buffer, data.byteOffset, data.length);
      emit({ type: "data", socket: id, bytes });
    });
    socket.on("drain", () => release(entry));
    socket.on("error", () => end(id));
    socket.on("close", () => end(id));
    emit({ type: "opened", socket: id, dialled });
  }

  async function stopListening() {
    closeServer?.();
    closeServer = undefined;
  }

  return {
    listen: (host, port) =>
      new Promise((resolve, reject) => {
        void stopListening();
        const server = TcpSocket.createServer((socket) => adopt(socket, false));
        // The library ignores `close` until the server is listening.
        closeServer = () =>
          server.listening
            ? server.close()
            : server.once("listening", () => server.close());
        server.on("error", (error) => reject(socketError(error)));
        server.once("listening", resolve);
        server.listen({ host, port });
      }),
    stopListening,
    dial: (host, port, connectTimeout) =>
      new Promise((resolve, reject) => {
        // No `interface`: naming one binds the whole app to that network.
        const socket = TcpSocket.createConnection(
          { host, port, connectTimeout },
          () => {
            adopt(socket, true);
            resolve();
          },
        );
        socket.on("error", (error) => reject(socketError(error)));
      }),
    async send(id, bytes) {
      const entry = open.get(id);
      if (!entry || entry.socket.destroyed) return;
      if (!entry.socket.write(bytes))
        await new Promise<void>((resolve) => entry.waiting.push(resolve));
    },
    closeSocket: async (id) => end(id),
  };
}

/** The library emits a bare string on Android. */
function socketError(error: unknown): Error {
  return error instanceof Error ? error : new Error(String(error));
}
