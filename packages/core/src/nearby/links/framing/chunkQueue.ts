/** Holds chunks as they came, and copies each byte once, on the way out. */
export class ChunkQueue {
  length = 0;
  private readonly chunks: Uint8Array[] = [];

  push(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.length += chunk.length;
  }

  /** The next `count` bytes, which must be there, after `headroom` zeros. */
  take(count: number, headroom = 0): Uint8Array {
    const taken = new Uint8Array(headroom + count);
    for (let at = headroom; at < taken.length;) {
      const chunk = this.chunks.shift()!;
      const used = Math.min(chunk.length, taken.length - at);
      taken.set(chunk.subarray(0, used), at);
      if (used < chunk.length) this.chunks.unshift(chunk.subarray(used));
      at += used;
    }
    this.length -= count;
    return taken;
  }
}
