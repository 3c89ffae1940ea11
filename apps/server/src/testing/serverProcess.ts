import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { ServerOptions } from "../server";

export async function startServerProcess(options: ServerOptions) {
  const child = fork(join(__dirname, "serve.ts"), [JSON.stringify(options)], {
    execArgv: ["--import", "tsx"],
  });
  const exited = once(child, "exit");
  const nextMessage = async <T>() => {
    const [message] = await Promise.race([
      once(child, "message"),
      exited.then(() => Promise.reject(new Error("The server exited."))),
    ]);
    return message as T;
  };
  return {
    url: await nextMessage<string>(),
    usage() {
      child.send("usage");
      return nextMessage<{ peakBytes: number; cpuMs: number }>();
    },
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}
