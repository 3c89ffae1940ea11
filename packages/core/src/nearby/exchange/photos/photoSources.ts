export interface PhotoSource {
  readonly fast: boolean;
  /** It could start on this photo at once. */
  isReadyFor(key: string): boolean;
  /** Starts a download if it has none and one can be had. */
  advance(): void;
  /** Stops its download, and releases the photo once that much is saved. */
  giveWay(): void;
}

/** A phone's links as sources of photos. Each photo comes over one at a time. */
export class PhotoSources {
  readonly all = new Set<PhotoSource>();
  readonly downloading = new Map<string, PhotoSource>();

  hasAnother(key: string): boolean {
    return [...this.all].some((source) => source.isReadyFor(key));
  }

  /** For a fast source with nothing else to fetch. */
  takeOverFromSlow(taker: PhotoSource): void {
    for (const [key, source] of this.downloading)
      if (!source.fast && taker.isReadyFor(key)) return source.giveWay();
  }

  /** The others, fast ones first, get the first chance at what `from` lets go. */
  release(key: string, from: PhotoSource): void {
    this.downloading.delete(key);
    const others = [...this.all]
      .filter((source) => source !== from)
      .sort((a, b) => +b.fast - +a.fast);
    for (const source of [...others, from]) source.advance();
  }
}
