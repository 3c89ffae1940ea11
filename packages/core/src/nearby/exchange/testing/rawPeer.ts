import { keyOf } from "../catalogue";
import { batchEncoding } from "../wire/batch";
import { Channel } from "../wire/channel";
import { decodeFrame, encodeFrame } from "../wire/messages";
import { streamPair } from "./streamPair";
import type { Session } from "../api";
import type { Crowd, Member } from "./crowd";
import type { Carried } from "../wire/batch";
import type { Message, MessageType } from "../wire/messages";

export function encodeBatch(batch: readonly Carried[]): Uint8Array {
  const steps = batchEncoding(batch);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** A neighbour that completes the handshake and then says whatever it is told to. */
export class RawPeer {
  readonly heard: Message[] = [];
  private pageCount = 0;

  private constructor(
    private readonly crowd: Crowd,
    readonly channel: Channel,
    /** The honest phone's side. */
    readonly session: Session,
  ) {}

  static async dial(crowd: Crowd, member: Member): Promise<RawPeer> {
    const { ends } = streamPair(crowd.clock);
    const channel = new Channel(ends[0], crowd.crypto, () => {});
    const session = member.exchange.attach(ends[1], { role: "responder" });
    const peer = new RawPeer(crowd, channel, session);
    await crowd.finish(channel.open("initiator"));
    peer.listen().catch(() => {});
    return peer;
  }

  async say(...messages: Message[]): Promise<void> {
    await this.channel.write(encodeFrame(messages));
    await this.crowd.run(1);
  }

  /** Claims an empty set, so that the phone offers all it has. */
  sayEmptySet(): Promise<void> {
    return this.say({ type: "compare", bytes: new Uint8Array(4) });
  }

  async offer(ids: string[]): Promise<number> {
    const page = this.pageCount++;
    await this.say({ type: "offer", page, left: 0, keys: ids.map(keyOf) });
    return page;
  }

  async push(ids: string[], batch: Carried[] | Uint8Array): Promise<void> {
    const page = await this.offer(ids);
    const bytes = Array.isArray(batch) ? encodeBatch(batch) : batch;
    await this.say({ type: "batch", page, last: 1, bytes });
  }

  all<Type extends MessageType>(type: Type): Message<Type>[] {
    return this.heard.filter((each) => each.type === type) as Message<Type>[];
  }

  private async listen(): Promise<void> {
    for (;;) this.heard.push(...decodeFrame(await this.channel.read()));
  }
}
