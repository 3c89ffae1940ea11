import { fromHex, toHex } from "../../../bytes";
import { demand } from "../violation";
import { FieldReader, FieldWriter } from "./fields";

/** Keys name items on the wire. In memory they are hex. */
export const ITEM_KEY_BYTES = 12;
export const MAX_KEYS = 32;
export const MAX_FRAME_MESSAGES = 64;

interface FieldTypes {
  uint: number;
  bytes: Uint8Array;
  key: string;
  keys: string[];
}

// A message's code is its position here: add at the end.
const LAYOUTS = {
  compare: { bytes: "bytes" },
  done: { heard: "uint" },
  note: { bytes: "bytes" },
  offer: { page: "uint", left: "uint", keys: "keys" },
  pull: { page: "uint", mask: "uint" },
  batch: { page: "uint", last: "uint", bytes: "bytes" },
  stored: { mask: "uint" },
  again: { keys: "keys" },
  envelope: { bytes: "bytes" },
  envelopeTaken: {},
  photosAllowed: { allowed: "uint" },
  photoOffer: { key: "key", total: "uint" },
  photoPull: { transfer: "uint", key: "key", offset: "uint" },
  photoStart: { transfer: "uint", total: "uint" },
  photoChunk: { transfer: "uint", bytes: "bytes" },
  photoAck: { transfer: "uint", offset: "uint" },
  photoEnd: { transfer: "uint", stored: "uint" },
} as const satisfies Record<string, Record<string, keyof FieldTypes>>;

type Layouts = typeof LAYOUTS;
export type MessageType = keyof Layouts;
export type Message<Type extends MessageType = MessageType> = {
  [T in Type]: { type: T } & {
    [Field in keyof Layouts[T]]: FieldTypes[Layouts[T][Field] &
      keyof FieldTypes];
  };
}[Type];

interface Codec<Value> {
  write(writer: FieldWriter, value: Value): void;
  read(reader: FieldReader): Value;
}

const key: Codec<string> = {
  write: (writer, value) => writer.raw(fromHex(value)),
  read: (reader) => toHex(reader.raw(ITEM_KEY_BYTES)),
};

const CODECS: { [Type in keyof FieldTypes]: Codec<FieldTypes[Type]> } = {
  uint: {
    write: (writer, value) => writer.uint(value),
    read: (reader) => reader.uint(),
  },
  bytes: {
    write: (writer, value) => writer.bytes(value),
    read: (reader) => reader.bytes(),
  },
  key,
  keys: {
    write(writer, keys) {
      writer.uint(keys.length);
      key.write(writer, keys.join(""));
    },
    read(reader) {
      const length = reader.uint();
      demand(length >= 1 && length <= MAX_KEYS, "a list of the wrong length");
      return Array.from({ length }, () => key.read(reader));
    },
  },
};

const TYPES = Object.keys(LAYOUTS) as MessageType[];
const FIELDS = TYPES.map((type) =>
  Object.entries<keyof FieldTypes>(LAYOUTS[type]).map(([name, fieldType]) => ({
    name,
    codec: CODECS[fieldType] as Codec<unknown>,
  })),
);

export function encodeFrame(messages: readonly Message[]): Uint8Array {
  const writer = new FieldWriter();
  for (const message of messages) {
    const code = TYPES.indexOf(message.type);
    writer.uint(code);
    for (const { name, codec } of FIELDS[code]!)
      codec.write(writer, (message as Record<string, unknown>)[name]);
  }
  return writer.finish();
}

export function decodeFrame(plaintext: Uint8Array): Message[] {
  const reader = new FieldReader(plaintext);
  const messages: Message[] = [];
  while (reader.left > 0) {
    demand(messages.length < MAX_FRAME_MESSAGES, "too many messages at once");
    const code = reader.uint();
    const fields = FIELDS[code];
    demand(fields, "an unknown kind of message");
    const message: Record<string, unknown> = { type: TYPES[code] };
    for (const { name, codec } of fields) message[name] = codec.read(reader);
    messages.push(message as Message);
  }
  return messages;
}

/** Bit `i` of a mask stands for entry `i` of an offer. */
export function maskOf<T>(
  entries: readonly T[],
  isSet: (entry: T) => boolean,
): number {
  return entries.reduce<number>(
    (mask, entry, i) => (isSet(entry) ? mask + 2 ** i : mask),
    0,
  );
}

export function inMask<T>(entries: readonly T[], mask: number): T[] {
  return entries.filter((_, i) => (mask >>> i) & 1);
}
