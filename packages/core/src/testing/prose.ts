import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

let corpus: string | undefined;

/** Real English that nothing here is tuned to: Node's own API documentation. */
function loadCorpus(): string {
  const folder = dirname(require.resolve("@types/node/package.json"));
  const sentences = readdirSync(folder)
    .filter((name) => name.endsWith(".d.ts"))
    .sort()
    .flatMap((name) => {
      const comments =
        readFileSync(join(folder, name), "utf8").match(/^ *\* [A-Za-z].*$/gm) ??
        [];
      const text = comments.map((line) => line.replace(/^ *\* /, "")).join(" ");
      return text.replace(/`/g, "").split(/(?<=\.) +/);
    })
    .filter((sentence) => /^[A-Z][A-Za-z0-9 ,'.:;-]{30,}\.$/.test(sentence));
  corpus = [...new Set(sentences)].join(" ");
  return corpus;
}

/** A different stretch of prose for each index, the same on every run. */
export function prose(index: number, length = 280): string {
  const text = corpus ?? loadCorpus();
  // A stride far longer than deflate's window keeps neighbours unrelated.
  const start = (index * 100_003) % (text.length - length);
  return text.slice(start, start + length).replace(/^ | $/g, ".");
}
