import type { ByteStream } from "@osf/core/nearby/stream";
import type { Socket } from "node:net";

const CLOSE_GRACE_MS = 2_000;

export function socketStream(socket: Socket): ByteStream {
  socket.setNoDelay(true).setKeepAlive(true, 30_000);
  // Every error is followed by "close", which is all that the exchange needs.
  socket.on("error", () => {});
  return {
    listen({ onData, onClose }) {
      socket.on("data", (chunk) =>
        onData(new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length)),
      );
      if (socket.closed) onClose();
      else socket.once("close", () => onClose());
    },
    write: (bytes) =>
      new Promise((resolve) => socket.write(bytes, () => resolve())),
    close() {
      socket.destroySoon();
      setTimeout(() => socket.destroy(), CLOSE_GRACE_MS).unref();
    },
  };
}
