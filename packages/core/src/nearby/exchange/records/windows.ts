/** Offers that have been sent and not yet answered in full. */
export const MAX_OPEN_PAGES = 12;
/** Batches that have been sent and not yet confirmed. */
export const MAX_UNCONFIRMED_BATCHES = 8;
/** What a post usually takes on the wire, for estimates. */
export const TYPICAL_RECORD_BYTES = 300;
