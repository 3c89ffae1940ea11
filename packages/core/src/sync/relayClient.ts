import pLimit from "p-limit";
import { io } from "socket.io-client";
import { fromBase64, toBase64 } from "../bytes";
import { originOf } from "./address";
import { Backoff } from "./backoff";
import {
  envelopeSchema,
  RELAY_UNAUTHORIZED,
  RELAY_WINDOW,
  sendAnswerSchema,
} from "./wire";
import type { Cancel, ClockPort } from "../ports";
import type {
  Relay,
  RelayEnvelope,
  RelayListener,
  RelayOutcome,
} from "./relay";
import type { EnvelopeJson, Receipt } from "./wire";
import type { Socket } from "socket.io-client";

const RECONNECT = { firstMs: 1_000, longestMs: 300_000 };
const ANSWER_WITHIN_MS = 30_000;

interface RelayTarget {
  address: string;
  token: string;
}

const keyOf = ({ peerKey, id }: Receipt) => peerKey + id;

/** Keeps one socket open while it has a target. */
export class RelayClient implements Relay {
  private target?: RelayTarget;
  private socket?: Socket;
  private listener?: RelayListener;
  private readonly reconnect: Backoff;
  private readonly inbox: EnvelopeJson[] = [];
  private readonly receiving = pLimit(1);
  private readonly sending = pLimit(RELAY_WINDOW / 2);
  private readonly awaited = new Set<{
    key: string;
    settle(outcome: RelayOutcome): void;
  }>();

  constructor(
    private readonly clock: ClockPort,
    private readonly owner: {
      onRefused(token: string): void;
      /** The socket is back after being lost. */
      onRegained(): void;
    },
  ) {
    this.reconnect = new Backoff(clock, RECONNECT);
  }

  get connected(): boolean {
    return this.socket?.connected ?? false;
  }

  listen(listener: RelayListener): Cancel {
    this.listener = listener;
    if (this.connected) listener.connected();
    this.handOver();
    return () => {
      if (this.listener === listener) this.listener = undefined;
    };
  }

  send(envelope: RelayEnvelope): Promise<RelayOutcome> {
    const { data } = envelopeSchema.safeParse({
      ...envelope,
      nonce: toBase64(envelope.nonce),
      ciphertext: toBase64(envelope.ciphertext),
    });
    return data
      ? this.sending(() => this.transmit(data))
      : Promise.resolve("refused");
  }

  /** Connects now, unless it is connected there. Undefined hangs up. */
  aim(target: RelayTarget | undefined): void {
    if (this.socket && target?.token === this.target?.token) return;
    this.target = target;
    this.reconnect.reset();
    this.hangUp();
    if (target) this.dial(target, false);
  }

  private dial(target: RelayTarget, afterLoss: boolean): void {
    const origin = originOf(target.address);
    const socket = io(origin, {
      path: `${target.address.slice(origin.length)}/socket.io`,
      auth: { token: target.token },
      // Long polling would need sticky sessions in front of several instances.
      transports: ["websocket"],
      reconnection: false,
      forceNew: true,
    });
    this.socket = socket;
    socket.on("connect", () => {
      this.reconnect.reset();
      this.listener?.connected();
      if (afterLoss) this.owner.onRegained();
    });
    socket.on("connect_error", ({ message }) => {
      if (message !== RELAY_UNAUTHORIZED) return this.redial();
      this.aim(undefined);
      this.owner.onRefused(target.token);
    });
    socket.on("disconnect", () => {
      this.listener?.disconnected?.();
      this.redial();
    });
    socket.on("msg:ack", (payload: unknown) => {
      const { data } = sendAnswerSchema.safeParse(payload);
      for (const { key, settle } of this.awaited)
        if (data && key === keyOf(data)) settle(data.status);
    });
    socket.on("msg:recv", (payload: unknown) => {
      const { data } = envelopeSchema.safeParse(payload);
      if (!data || this.inbox.length >= RELAY_WINDOW) return;
      this.inbox.push(data);
      this.handOver();
    });
  }

  private redial(): void {
    const { target } = this;
    this.hangUp();
    if (target) this.reconnect.schedule(() => this.dial(target, true));
  }

  private hangUp(): void {
    const { connected, socket } = this;
    this.socket = undefined;
    socket?.off().disconnect();
    this.inbox.length = 0;
    for (const { settle } of this.awaited) settle("offline");
    if (connected) this.listener?.disconnected?.();
  }

  private transmit(envelope: EnvelopeJson): Promise<RelayOutcome> {
    const { socket } = this;
    if (!socket?.connected) return Promise.resolve("offline");
    return new Promise((resolve) => {
      // A silent socket is a dead one, and a new connection prompts a resend.
      const cancel = this.clock.after(ANSWER_WITHIN_MS, () => this.redial());
      const answer = {
        key: keyOf(envelope),
        settle: (outcome: RelayOutcome) => {
          cancel();
          this.awaited.delete(answer);
          resolve(outcome);
        },
      };
      this.awaited.add(answer);
      socket.emit("msg:send", envelope);
    });
  }

  private handOver(): void {
    void this.receiving(async () => {
      while (this.listener && this.inbox.length > 0) {
        const { id, peerKey, nonce, ciphertext } = this.inbox.shift()!;
        try {
          await this.listener.received({
            id,
            peerKey,
            nonce: fromBase64(nonce),
            ciphertext: fromBase64(ciphertext),
          });
          this.socket?.emit("msg:ack", { id, peerKey });
        } catch {
          // The server sends it again on the next connection.
        }
      }
    });
  }
}
