import { verifyBundle } from "@osf/core/evidence";
import { Failure } from "@osf/core/failure";
import { fingerprintOf, verificationWording } from "@osf/core/records";
import { crypto } from "@osf/node-crypto";
import { inert, print, say } from "../terminal";
import { withZip } from "./zipFiles";
import type { CheckedPost } from "@osf/core/evidence";
import type { Verified } from "@osf/core/records";

const PHOTO_LINES = {
  none: [],
  missing: ["Photo: not in this bundle, so it was not checked"],
  matches: ["Photo: matches the signed hash"],
};

function describeRelated(record: Verified): string {
  if (record.kind === "name")
    return `Name chosen by this key: ${record.body.displayName}`;
  if (record.kind === "room") return `Room: ${record.body.name}`;
  const action = record.kind === "safety" ? record.body.action : record.kind;
  return `Safety update: ${action}, signed by key ▸${fingerprintOf(crypto, record.signer)}`;
}

function describe({ post, fingerprint, photo, related }: CheckedPost): string {
  const details = [
    verificationWording(fingerprint),
    ...PHOTO_LINES[photo],
    ...related.map(describeRelated),
  ];
  return [`OK ${post.id}`, ...details.map((line) => `  ${inert(line)}`)].join(
    "\n",
  );
}

export async function verifyBundleFile(
  path: string,
  safetyKeys?: string[],
): Promise<void> {
  const { results, unchecked } = await withZip(path, (files) =>
    verifyBundle(crypto, files, safetyKeys),
  );
  const problems: string[] = [];
  for (const result of results) {
    if ("problem" in result) {
      const problem = (result.folder && `${result.folder}: `) + result.problem;
      problems.push(problem);
      await print(inert(`FAILED ${problem}`));
    } else {
      await print(describe(result));
    }
  }
  if (problems.length > 0) {
    const others =
      problems.length > 1 ? ` (and ${problems.length - 1} more)` : "";
    throw new Failure(
      "bundle_invalid",
      `The bundle does not hold: ${problems[0]}${others}`,
    );
  }
  for (const name of unchecked)
    say(`Not part of any post, and not checked: ${name}`);
}
