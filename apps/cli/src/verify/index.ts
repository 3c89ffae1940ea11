import { Command } from "commander";
import { safetyKeyOption } from "../terminal";

export function verifyCommand(): Command {
  return new Command("verify")
    .description(
      "check every signature and signed photo hash in an evidence bundle",
    )
    .argument("<bundle.zip>")
    .addOption(safetyKeyOption())
    .action(async (path: string, options: { safetyKey?: string[] }) => {
      const { verifyBundleFile } = await import("./verifyBundleFile");
      await verifyBundleFile(path, options.safetyKey);
    });
}
