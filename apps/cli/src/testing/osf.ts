import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { recordToJson } from "@osf/core/records";
import type { SignedRecord } from "@osf/core/records";
import type { ChildProcess } from "node:child_process";

export const OSF = join(__dirname, "../../dist/osf.mjs");

export interface Outcome {
  code: number;
  stdout: string;
  stderr: string;
}

export function runProgram(
  program: string,
  args: string[],
  cwd?: string,
): Promise<Outcome> {
  return new Promise((resolve) =>
    execFile(program, args, { cwd, maxBuffer: 1e9 }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code) || 1 : 0, stdout, stderr }),
    ),
  );
}

/** Runs the built `osf`, as a user would. */
export function osf(...args: string[]): Promise<Outcome> {
  return runProgram(process.execPath, [OSF, ...args]);
}

export function jsonLines(records: readonly SignedRecord[]): string {
  return records
    .map((record) => `${JSON.stringify(recordToJson(record))}\n`)
    .join("");
}

/** A scratch folder and the listeners started in it, all gone after `dispose`. */
export class Workbench {
  private readonly root = mkdtempSync(join(tmpdir(), "osf-"));
  private readonly children: ChildProcess[] = [];
  private count = 0;

  path(name: string): string {
    return join(this.root, `${this.count++}-${name}`);
  }

  file(name: string, contents: string | Uint8Array): string {
    const path = this.path(name);
    writeFileSync(path, contents);
    return path;
  }

  async peer(name: string, ...options: string[]): Promise<Peer> {
    const peer = new Peer(this, this.path("peer"));
    await peer.run("init", "--name", name, ...options);
    return peer;
  }

  /** Starts a command that listens, and resolves once it says so. */
  async listener(...args: string[]) {
    const child = spawn(process.execPath, [OSF, ...args, "--port", "0"]);
    this.children.push(child);
    const exited = once(child, "exit");
    let said = "";
    const address = await new Promise<string>((resolve, reject) => {
      child.stderr.on("data", (chunk) => {
        const match = /listening.*?(127\.0\.0\.1:\d+)/.exec((said += chunk));
        if (match) resolve(match[1]!);
      });
      exited.then(() => reject(new Error(said)));
    });
    const stop = async (signal: NodeJS.Signals = "SIGTERM") => (
      child.kill(signal),
      (await exited)[0] as number | null
    );
    return { address, stop };
  }

  dispose(): void {
    for (const child of this.children) child.kill("SIGKILL");
    rmSync(this.root, { recursive: true, force: true });
  }
}

export class Peer {
  constructor(
    private readonly bench: Workbench,
    readonly folder: string,
  ) {}

  attempt(command: string, ...args: string[]): Promise<Outcome> {
    return osf("peer", command, "--data", this.folder, ...args);
  }

  /** Resolves to standard output, and throws when the command fails. */
  async run(command: string, ...args: string[]): Promise<string> {
    const { code, stdout, stderr } = await this.attempt(command, ...args);
    if (code !== 0) throw new Error(stderr);
    return stdout.trim();
  }

  async feed() {
    const lines = (await this.run("feed", "--json")).split("\n");
    return lines.filter(Boolean).map((line) => JSON.parse(line));
  }

  async import(records: readonly SignedRecord[]) {
    return JSON.parse(
      await this.run(
        "import",
        this.bench.file("records.jsonl", jsonLines(records)),
      ),
    );
  }

  listen() {
    return this.bench.listener("peer", "listen", "--data", this.folder);
  }
}
