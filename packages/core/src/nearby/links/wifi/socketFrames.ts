import { ChunkQueue } from "../framing/chunkQueue";

export const SOCKET_FRAME_BYTES = 32_768;
const LENGTH_BYTES = 2;

/** TCP keeps no boundaries, so each frame follows its length, big-endian. */
export function withLength(frame: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(LENGTH_BYTES + frame.length);
  bytes[0] = frame.length >> 8;
  bytes[1] = frame.length & 0xff;
  bytes.set(frame, LENGTH_BYTES);
  return bytes;
}

/** Returns a function that takes a socket's bytes, however they are cut. */
export function frameReader(
  onFrame: (frame: Uint8Array) => void,
): (bytes: Uint8Array) => void {
  const queue = new ChunkQueue();
  let length: number | undefined;
  return (bytes) => {
    queue.push(bytes);
    while (queue.length >= (length ?? LENGTH_BYTES)) {
      const taken = queue.take(length ?? LENGTH_BYTES);
      const isFrame = length !== undefined;
      length = isFrame ? undefined : (taken[0]! << 8) | taken[1]!;
      if (isFrame) onFrame(taken);
    }
  };
}
