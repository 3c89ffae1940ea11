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

  /** For a source with nothing else to fetch. */
  takeOver(taker: PhotoSource, yields: (source: PhotoSource) => boolean): void {
    for (const [key, source] of this.downloading)
      if (yields(source) && taker.isReadyFor(key)) return source.giveWay();
  }

  /**
   * The others get the first chance at what `from` lets go: fast ones first,
   * and then whichever had its turn longest ago.
   */
  release(key: string, from: PhotoSource): void {
    this.downloading.delete(key);
    if (this.all.delete(from)) this.all.add(from);
    const others = [...this.all]
      .filter((source) => source !== from)
      .sort((a, b) => +b.fast - +a.fast);
    for (const source of [...others, from]) source.advance();
  }
}
