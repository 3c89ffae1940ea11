import { Failure } from "@osf/core/failure";
import { Command, Option } from "commander";
import { clock } from "../peer/nodeClock";
import { parsePostId, parsePublicKey, print, say } from "../terminal";
import { readRecordFile } from "./recordFile";
import { createSafetyKey } from "./safetyKey";
import { EFFECTS, signUpdate } from "./signUpdate";

async function keygen({ out }: { out: string }): Promise<void> {
  const { publicKey } = createSafetyKey(out);
  say(
    `Wrote the private key to ${out}. Keep it off the server. Its public key:`,
  );
  await print(publicKey);
}

async function publish(url: string, file: string): Promise<void> {
  const updates = readRecordFile(file);
  if (updates.length === 0)
    throw new Failure("file_empty", `${file} holds no updates.`);
  const { publishSafetyUpdates } = await import("@osf/core/sync");
  const results = await publishSafetyUpdates(url, clock, updates);
  for (const result of results) await print(JSON.stringify(result));
  const refused = results.filter(({ status }) => status === "rejected");
  if (refused.length > 0) {
    throw new Failure(
      "refused",
      `The server refused ${refused.length} of ${results.length}: ${refused[0]!.reason}.`,
    );
  }
}

export function safetyCommand(): Command {
  const safety = new Command("safety").description(
    "make, sign and publish safety updates",
  );
  safety
    .command("keygen")
    .description("make a safety key, and print its public half")
    .requiredOption("--out <file>", "where to write the private key")
    .action(keygen);
  safety
    .command("sign")
    .description("sign one update offline, and print it")
    .requiredOption("--key <file>", "the private key from keygen")
    .addOption(
      new Option("--action <action>", "what happens to the target")
        .choices(Object.keys(EFFECTS))
        .makeOptionMandatory(),
    )
    .addOption(
      new Option("--post <id>", "target one post")
        .argParser(parsePostId)
        .conflicts("author"),
    )
    .option(
      "--author <key>",
      "target every post by a public key",
      parsePublicKey,
    )
    .option(
      "--show <file>",
      "show the target's text from these signed posts (JSON Lines)",
    )
    .option("--yes", "sign without asking")
    .action(signUpdate);
  safety
    .command("publish")
    .description("send signed updates to a server")
    .argument("<url>", "the server's address")
    .argument("<file>", "updates from sign, one to a line")
    .action(publish);
  return safety;
}
