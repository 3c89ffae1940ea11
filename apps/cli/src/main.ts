#!/usr/bin/env node
import { describeError } from "@osf/core/failure";
import { Command } from "commander";
import { version } from "../../../package.json";
import { demoCommand } from "./demo";
import { safetyCommand, serverCommand } from "./operator";
import { peerCommand } from "./peer";
import { say } from "./terminal";
import { verifyCommand } from "./verify";

function fail(error: unknown): never {
  say(`osf: ${describeError(error)}`);
  process.exit(1);
}

/** Commander would quote a bad value raw, and suggest on a second line. */
function keepErrorsToOneLine(command: Command): void {
  command.configureOutput({
    outputError: (text) => say(text.trim().replace(/^error:/, "osf:")),
  });
  command.commands.forEach(keepErrorsToOneLine);
}

// A reader that has seen enough, as with `| head`, is no failure.
process.stdout.on("error", (error: NodeJS.ErrnoException) =>
  error.code === "EPIPE" ? process.exit(0) : fail(error),
);

const program = new Command("osf")
  .description(
    "Offline Social Feed: signed posts that pass from phone to phone",
  )
  .version(version)
  .addCommand(demoCommand())
  .addCommand(verifyCommand())
  .addCommand(peerCommand())
  .addCommand(serverCommand())
  .addCommand(safetyCommand());
keepErrorsToOneLine(program);
program.parseAsync().catch(fail);
