/** As in "1 phone" and "1,200 phones". */
export function plural(count: number, one: string, many = `${one}s`): string {
  // Every card counts its hops, and locale formatting is slow on a phone.
  const digits = count < 1_000 ? count : count.toLocaleString("en");
  return `${digits} ${count === 1 ? one : many}`;
}
