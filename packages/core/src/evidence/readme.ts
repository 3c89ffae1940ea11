import { verificationWording } from "../records";
import { TITLE } from "./layout";

// Nothing that an author typed goes into a README, so none of it can pose as an
// instruction. The `case` patterns cannot match inside a JSON string, where
// every quote is escaped.
const commands = (withoutPhoto: string) => String.raw`
    base64 -d < post.json > signed.json &&
    base64 -d < signature.txt > signature.bin &&
    { printf MCowBQYDK2VwAyEA; cat pubkey.txt; } | base64 -d > pubkey.der &&
    openssl pkeyutl -verify -rawin -in signed.json -sigfile signature.bin \
      -pubin -keyform DER -inkey pubkey.der &&
    case "$(cat signed.json)" in
      *",\"authorKey\":\"$(cat pubkey.txt)\","*) echo "Key: is the signed authorKey" ;;
      *) echo "FAILED: pubkey.txt is not the signed authorKey"; false ;;
    esac &&
    if [ -e photo.jpg ]; then
      case "$(cat signed.json)" in
        *",\"photoHash\":\"$(sha256sum < photo.jpg | cut -c1-64)\","*) echo "Photo: is the signed photo" ;;
        *) echo "FAILED: photo.jpg is not the signed photo"; false ;;
      esac
    else
      case "$(cat signed.json)" in
        *',"photoHash":null,'*) echo "Photo: none was signed" ;;
        *) ${withoutPhoto} ;;
      esac
    fi &&
    sha256sum -c sha256sums.txt &&
    echo "Post id: $(sha256sum < signed.json | cut -c1-64)" &&
    echo "Key fingerprint: $(base64 -d < pubkey.txt | sha256sum | cut -c1-20)" &&
    echo "ALL CHECKS PASSED"
`;

const PHOTO_NEVER_ARRIVED = 'echo "Photo: had not arrived, so NOT CHECKED"';
const PHOTO_REMOVED = 'echo "FAILED: photo.jpg is missing"; false';

const CLAIMS = `The time and the place in a post are its author's claims. A signature does not
show that either is true.`;

export interface BundledPost {
  id: string;
  fingerprint: string;
  /** The signed hash of a photo that the bundle does not hold. */
  missingPhoto: string | null;
}

function missingPhotoNotice(hash: string): string {
  return `
PHOTO MISSING. The post names a photo that had not arrived when this bundle was
made. Its SHA-256 is ${hash}
`;
}

export function postReadme({
  id,
  fingerprint,
  missingPhoto,
}: BundledPost): string {
  return `${TITLE}

Post ${id}
${missingPhoto ? missingPhotoNotice(missingPhoto) : ""}
WHAT A PASS MEANS

${verificationWording(fingerprint)}

${CLAIMS}

HOW TO CHECK IT

Run this in a shell, in this folder. It needs OpenSSL 3 and coreutils. The post
holds only if the last line printed is ALL CHECKS PASSED.
${commands(missingPhoto ? PHOTO_NEVER_ARRIVED : PHOTO_REMOVED)}
The post is then in signed.json. This README and sha256sums.txt are not signed,
so trust the id and the fingerprint that the commands print. That is also why
they compare the photo with the hash inside the signed post.

FILES

post.json       The signed bytes (RFC 8785 canonical JSON), in base64
signature.txt   Their Ed25519 signature, in base64
pubkey.txt      The author's raw Ed25519 public key, in base64
photo.jpg       The photo, if the post has one
records.jsonl   The author's signed name, and any room and safety records that
                bear on the post. Each line holds "signed", "signature" and
                "key" in base64, which can be checked in the same way.
sha256sums.txt  Checksums, to catch accidental damage
`;
}

export function indexReadme(posts: readonly BundledPost[]): string {
  const missing = posts.filter((post) => post.missingPhoto);
  const lines = missing.map(
    (post) => `${post.id}/ lacks photo ${post.missingPhoto}`,
  );
  return `${TITLE}

This bundle holds ${posts.length} posts, each in a folder named by its id. The README.txt in
each folder says how to check that post, and what a pass does and does not mean.

${CLAIMS}
${missing.length ? `\nPHOTOS MISSING. These had not arrived when the bundle was made:\n\n${lines.join("\n")}\n` : ""}`;
}
