import type { PhotoStep, PreparedPhoto } from "@osf/core/photos";

export type PhotoOrigin = "library" | "camera";

/** Null when the user backs out. Throws a `Failure` for a file it refuses. */
export type PickPhoto = (
  origin: PhotoOrigin,
  onStep: (step: PhotoStep) => void,
) => Promise<PreparedPhoto | null>;
