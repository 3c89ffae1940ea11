import { recordToJson } from "@osf/core/records";
import { inert } from "../terminal";
import type { Post } from "@osf/core/feed";

export function postAsJson(post: Post): string {
  const { id, displayName, hops, origin, syncState, photo } = post;
  return JSON.stringify({
    id,
    ...recordToJson(post.record),
    displayName,
    hops,
    origin,
    syncState,
    photo,
  });
}

/** What an author typed stands behind a label or a bar, never at a line's start. */
export function postAsText(post: Post): string {
  const facts = [
    post.createdAt + (post.dateDoubtful ? " (date may be wrong)" : ""),
    `${post.hops} ${post.hops === 1 ? "hop" : "hops"}`,
    post.origin,
    post.syncState,
  ];
  const labelled = [
    [
      "warning",
      post.standing === "warned" ? "a safety update flags this post" : null,
    ],
    ["name", post.displayName],
    ["area", post.areaLabel],
    ["source", post.source],
    ...post.links.map((link) => ["link", link]),
    [
      "photo",
      { none: null, missing: "not received yet", held: post.photoHash }[
        post.photo
      ],
    ],
  ];
  return [
    post.id,
    `▸${post.fingerprint} · ${facts.join(" · ")}`,
    ...labelled.flatMap(([label, value]) =>
      value ? `  ${label}: ${inert(value)}` : [],
    ),
    ...post.text.split(/\r?\n/).map((line) => `  | ${inert(line)}`),
    "",
  ].join("\n");
}
