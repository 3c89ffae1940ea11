import { EventEmitter } from "node:events";
import type { RadioPorts } from "@osf/core/nearby/links";
import type { Radio } from "@osf/simulator";

const HIGH_WATER_MARK = 16_384;
/** The library queues without limit, so a sender that never waits shows here. */
const MOST_QUEUED_BYTES = 512_000;

interface Address {
  host: string;
  port: number;
}

/** react-native-tcp-socket, inside a simulated Wi-Fi Direct group. */
export function tcpSocket({ air }: Radio, { wifi }: RadioPorts) {
  const sockets = new Map<number, Socket>();
  let onDialled: (id: number) => void;
  let onAccepted: ((socket: Socket) => void) | undefined;

  class Socket extends EventEmitter {
    id?: number;
    destroyed = false;
    private queued = 0;
    private needsDrain = false;

    attach(id: number) {
      sockets.set((this.id = id), this);
      return this;
    }

    setNoDelay() {}

    write(bytes: Uint8Array) {
      if (this.id === undefined || this.destroyed)
        throw new Error("Socket is closed.");
      if (this.queued > MOST_QUEUED_BYTES) air.violation("Drain was ignored.");
      this.queued += bytes.length;
      void wifi.send(this.id, bytes).then(() => {
        this.queued -= bytes.length;
        if (this.queued > 0 || !this.needsDrain) return;
        this.needsDrain = false;
        this.emit("drain");
      });
      this.needsDrain ||= this.queued >= HIGH_WATER_MARK;
      return this.queued < HIGH_WATER_MARK;
    }

    destroy() {
      this.destroyed = true;
      if (this.id !== undefined) void wifi.closeSocket(this.id);
    }
  }

  class Server extends EventEmitter {
    listening = false;

    listen({ host, port }: Address) {
      wifi.listen(host, port).then(
        () => {
          this.listening = true;
          this.emit("listening");
        },
        ({ message }) => this.emit("error", message),
      );
    }

    close() {
      if (this.listening) void wifi.stopListening();
      this.listening = false;
    }
  }

  wifi.subscribe((event) => {
    if (event.type === "opened" && event.dialled) onDialled(event.socket);
    else if (event.type === "opened")
      onAccepted?.(new Socket().attach(event.socket));
    else if (event.type === "data")
      sockets.get(event.socket)?.emit("data", Buffer.from(event.bytes));
    else if (event.type === "closed") sockets.get(event.socket)?.emit("close");
  });

  return {
    createServer(onConnection: (socket: Socket) => void) {
      onAccepted = onConnection;
      return new Server();
    },
    createConnection(
      options: Address & { connectTimeout?: number },
      onConnect: () => void,
    ) {
      const { host, port, connectTimeout = 0 } = options;
      if ("interface" in options || !connectTimeout)
        air.violation("The socket binds the process or never times out.");
      const socket = new Socket();
      onDialled = (id) => {
        socket.attach(id);
        onConnect();
      };
      wifi
        .dial(host, port, connectTimeout)
        .catch(({ message }) => socket.emit("error", message));
      return socket;
    },
  };
}
