import { describeError, Failure } from "@osf/core/failure";
import { archive } from "./archive";
import { common } from "./common";
import { compose } from "./compose";
import { connections } from "./connections";
import { dates } from "./dates";
import { feed } from "./feed";
import { mutes } from "./mutes";
import { nearby } from "./nearby";
import { onboarding } from "./onboarding";
import { online } from "./online";
import { post } from "./post";
import { rooms } from "./rooms";
import { settings } from "./settings";
import { shell } from "./shell";

/** All that the app says, an area to a file. */
export const text = {
  common,
  compose,
  settings,
  rooms,
  connections,
  archive,
  nearby,
  online,
  shell,
  post,
  onboarding,
  mutes,
  feed,
  dates,
};

/** An area words core's failure codes under its `failures` key. */
const FAILURES = new Map<string, string>(
  Object.values(text).flatMap((area) =>
    "failures" in area ? Object.entries(area.failures) : [],
  ),
);

/** A sentence for the user, whatever was thrown. */
export function failureText(error: unknown): string {
  if (error instanceof Failure)
    return FAILURES.get(error.code) ?? error.message;
  return common.unexpected(describeError(error));
}
