// A server in a process of its own, which a test can kill.
import { startServer } from "../server";
import type { ServerOptions } from "../server";

void startServer(JSON.parse(process.argv[2]!) as ServerOptions).then(
  ({ url, close }) => {
    process.send!(url);
    process.on("disconnect", close);
  },
);
