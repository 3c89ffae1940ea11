import { openPhone } from "../../phone";
import { crypto, testPhone } from "../../testing";
import { Connections } from "../connections";
import type { Role } from "../../nearby/stream";
import type { Phone, PhonePorts } from "../../phone";

export interface Person {
  phone: Phone;
  connections: Connections;
}

export async function person(name: string, ports?: Partial<PhonePorts>) {
  const phone = await testPhone(name, { ports });
  return { phone, connections: new Connections(phone) };
}

export async function restarted({ phone: old }: Person): Promise<Person> {
  await old.close();
  const phone = await openPhone(old.ports);
  return { phone, connections: new Connections(phone) };
}

export function threadOf({ connections }: Person): string {
  return connections.peers()[0]!.threadId;
}

export function textsOf(reader: Person): string[] {
  return reader.connections
    .messages(threadOf(reader), Infinity)
    .map(({ text }) => text);
}

export function statesOf({ connections }: Person): string[] {
  return connections.peers().map(({ state }) => state);
}

/** What to deliver in an envelope's place: nothing, a change, or copies. */
type Meddle = (envelope: Uint8Array) => Uint8Array[];

class End {
  readonly sent: Uint8Array[] = [];
  meddle: Meddle = (envelope) => [envelope];
  busy = Promise.resolve();
  other!: End;
  seat?: ReturnType<Connections["carrier"]["joined"]>;

  join({ connections }: Person, role: Role, handshakeHash: Uint8Array) {
    this.seat = connections.carrier.joined({
      role,
      handshakeHash,
      send: (envelope) => {
        this.sent.push(envelope);
        for (const copy of this.meddle(envelope)) this.other.receive(copy);
      },
    });
  }

  receive(envelope: Uint8Array) {
    this.busy = this.busy.then(() => this.seat?.received(envelope));
  }
}

/** One link between two phones, which a test can watch and meddle with. */
export class Meeting {
  readonly first = new End();
  readonly second = new End();

  constructor(first: Person, second: Person) {
    const handshakeHash = crypto.randomBytes(32);
    this.first.other = this.second;
    this.second.other = this.first;
    this.first.join(first, "initiator", handshakeHash);
    this.second.join(second, "responder", handshakeHash);
  }

  /** Resolves when neither side has anything more to say. */
  async settled(): Promise<this> {
    for (;;) {
      const [first, second] = [this.first.busy, this.second.busy];
      await Promise.all([first, second]);
      if (first === this.first.busy && second === this.second.busy) return this;
    }
  }

  async part(): Promise<this> {
    await this.settled();
    for (const end of [this.first, this.second]) {
      end.seat?.left();
      end.seat = undefined;
    }
    return this;
  }
}

export function meetAndPart(first: Person, second: Person): Promise<Meeting> {
  return new Meeting(first, second).part();
}

export async function connect(asker: Person, asked: Person): Promise<void> {
  const meeting = new Meeting(asker, asked);
  await asker.connections.add(asked.connections.ownCode());
  await meeting.settled();
  await asked.connections.accept(threadOf(asked));
  await meeting.part();
}

export async function connectedPair(): Promise<[Person, Person]> {
  const pair = await Promise.all([person("Ana"), person("Ben")]);
  await connect(...pair);
  return pair;
}
