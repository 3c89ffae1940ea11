// A server in a process of its own, for `ServerProcess`.
import { startServer } from "../server";
import type { ServerOptions } from "../server";

void startServer(JSON.parse(process.argv[2]!) as ServerOptions).then(
  (server) => {
    process.send!(server.url);
    process.on("message", () => {
      const { maxRSS, userCPUTime, systemCPUTime } = process.resourceUsage();
      process.send!({
        peakBytes: maxRSS * 1024,
        cpuMs: (userCPUTime + systemCPUTime) / 1_000,
      });
    });
    process.on("disconnect", () => void server.close());
  },
);
