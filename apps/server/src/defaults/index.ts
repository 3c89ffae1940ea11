// Apart from the server, so that `osf --help` can show them without loading it.
export const SERVER_DEFAULTS = {
  host: "127.0.0.1",
  /**
   * A phone needs about 200 requests for 20,000 posts and one for each photo,
   * and a whole town may share one address.
   */
  rateLimit: 12_000,
  maxStorageBytes: 20_000_000_000,
  trustProxy: 0,
};
