import { InvalidArgumentError } from "commander";
import { parsePort } from "../terminal";

export interface Address {
  host: string;
  port: number;
}

export function parseAddress(text: string): Address {
  const [, bracketed, plain, port] =
    /^(?:\[(.+)\]|([^:/\s]+)):(\d+)$/.exec(text.trim()) ?? [];
  const host = bracketed ?? plain;
  if (!host || !port)
    throw new InvalidArgumentError("Expected HOST:PORT, as in 127.0.0.1:7400.");
  return { host, port: parsePort(port) };
}

export function formatAddress({ host, port }: Address): string {
  return `${host.includes(":") ? `[${host}]` : host}:${port}`;
}
