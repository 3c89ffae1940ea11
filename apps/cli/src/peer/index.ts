import { Argument, Command } from "commander";
import {
  dataOption,
  hostOption,
  parsePostId,
  portOption,
  repeated,
  safetyKeyOption,
  single,
} from "../terminal";
import { parseAddress } from "./address";

// Loaded on use, so that `--help` and the other commands start quickly.
const actions = () => import("./actions");

export function peerCommand(): Command {
  const peer = new Command("peer").description(
    "a headless phone: the app's core on Node, over TCP",
  );
  const add = (name: string, description: string) =>
    peer
      .command(name)
      .description(description)
      .addOption(dataOption("the peer's folder"));

  add("init", "make a peer with a new identity")
    .requiredOption("--name <name>", "the display name")
    .addOption(safetyKeyOption())
    .action(async (options) => (await actions()).init(options));

  add("post", "sign and store a post, and print its id")
    .requiredOption("--text <text>", "what to say", single)
    .option("--link <url>", "a link (up to 3)", repeated(String))
    .option("--source <text>", "a URL or a citation", single)
    .option(
      "--photo <file>",
      "a photo, which is re-encoded without its metadata",
      single,
    )
    .option("--at <lat,lon>", "a place, which is rounded to about 1 km", single)
    .action(async (options) => (await actions()).post(options));

  add("feed", "print every visible post, newest first")
    .option("--json", "one line of JSON for each post")
    .action(async (options) => (await actions()).feed(options));

  add("import", "pass a JSON Lines file of records through the gate")
    .argument("<file>")
    .action(async (file, options) =>
      (await actions()).importFile(file, options),
    );

  add("delete", "delete the local copy of a post")
    .argument("<id>", "the post's id", parsePostId)
    .action(async (id, options) => (await actions()).deletePost(id, options));

  add("listen", "exchange with whoever connects, until stopped")
    .addOption(portOption().makeOptionMandatory())
    .addOption(hostOption())
    .action(async (options) => (await actions()).listen(options));

  add("connect", "exchange with a listening peer until both are done")
    .argument("<host:port>", "where it listens", parseAddress)
    .action(async (address, options) =>
      (await actions()).connect(address, options),
    );

  add("export", "write an evidence bundle")
    .requiredOption("--out <file.zip>", "where to write it")
    .addArgument(
      new Argument("<id...>", "the posts' ids").argParser(
        repeated(parsePostId),
      ),
    )
    .action(async (ids, options) =>
      (await actions()).exportBundle(ids, options),
    );

  add("sync", "upload what is pending, and fetch the newest page of Global")
    .argument("<url>", "the server's address")
    .action(async (url, options) => (await actions()).sync(url, options));

  return peer;
}
