/**
 * Milliseconds on a phone with no JIT. The exchange charges for its own
 * computing through `pause`; these are the costs beneath it.
 */
export const COST = {
  /** A call or an event across the bridge. */
  radioCall: 0.1,
  /** Bytes cross the radio libraries as base64. */
  radioByte: 0.0002,
  keyAgreement: 0.5,
  /** These three are native, and off the thread. */
  signature: 0.12,
  hashByte: 0.000002,
  diskWrite: 1,
} as const;
