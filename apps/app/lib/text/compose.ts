import { PHOTO_LIMITS } from "@osf/core/photos";
import { LIMITS } from "@osf/core/records";
import type { LocationFailure } from "../platform/location";
import type { InputFailure } from "@osf/core/compose";
import type { PhotoFailureCode, PhotoStep } from "@osf/core/photos";

const count = (value: number) => value.toLocaleString("en");
const TYPE_INSTEAD = "Type an area name instead.";

export const compose = {
  title: "New post",
  textLabel: "Post text",
  placeholder: "What is happening near you?",
  publish: "Sign & Publish",
  published: "Signed and published",
  openSettings: "Open settings",
  draftKept: "Saved as a draft",
  draftNotSaved: "This draft is not saved",
  draftUnreadable: "Your draft could not be opened",
  clockTitle: "This phone's date looks wrong",
  clockBehind: (date: string) =>
    `It says ${date}, and that date is signed into your post. Correct it in the phone's settings if you can. The post will travel either way.`,
  tools: {
    label: "Add to the post",
    library: { label: "Add a photo", caption: "Photo" },
    camera: { label: "Take a photo with the camera", caption: "Camera" },
    link: { label: "Add a link", caption: "Link" },
    source: { label: "Add a source", caption: "Source" },
    area: { label: "Share an area", caption: "Area" },
    room: { label: "Choose a room", caption: "Room" },
  },
  photo: {
    steps: {
      checking: "Checking the photo…",
      resizing: "Resizing the photo…",
      encoding: "Removing hidden details…",
    } satisfies Record<PhotoStep, string>,
    facts: (width: number, height: number, bytes: number) =>
      `${count(width)} × ${count(height)} · ${
        bytes < 999_500
          ? `${Math.ceil(bytes / 1e3)}\u00a0KB`
          : `${(bytes / 1e6).toFixed(1)}\u00a0MB`
      }`,
    stripped: "Location and camera details removed",
    remove: "Remove the photo",
    refused: "The photo was not added",
    refusals: {
      photo_empty: () => "That file is empty.",
      photo_not_image: () => "That file is not an image.",
      photo_unsupported: (format) =>
        `${format} files cannot be opened here. Choose a JPEG, PNG or WebP photo, or take a screenshot of it.`,
      photo_cut_short: (format) =>
        `That ${format} file is cut short. It may not have finished downloading.`,
      photo_damaged: (format) => `That ${format} file is damaged.`,
      photo_file_too_large: () =>
        `That file is over the limit of ${PHOTO_LIMITS.pickedBytes / 1e6} MB.`,
      photo_too_many_pixels: () =>
        `That photo is over the limit of ${PHOTO_LIMITS.pickedPixels / 1e6} megapixels.`,
      photo_too_detailed: () =>
        `That photo cannot be made smaller than ${PHOTO_LIMITS.bytes / 1e6} MB.`,
    } satisfies Record<PhotoFailureCode, (format: string) => string>,
  },
  link: {
    label: (place: number) => `Link ${place} of ${LIMITS.links}`,
    placeholder: "example.org/page",
    check: (place: number) => `Check link ${place} before publishing.`,
    remove: (place: number) => `Remove link ${place}`,
  },
  source: {
    label: "Source",
    placeholder: "A link, or who said it and where",
    check: "Check the source before publishing.",
    remove: "Remove the source",
  },
  area: {
    label: "Area",
    placeholder: "A district or a landmark",
    locating: "Finding your area… You can type a name instead.",
    stillLocating:
      "Still finding your area. Wait, type a name, or remove the area.",
    hint: "Public. Coordinates are rounded to about 1 km.",
    sharedAs: (label: string) => `Shared as ${label}`,
    locate: "Use my location",
    check: "Check the area before publishing.",
    remove: "Remove the area",
  },
  room: {
    title: "Post in a room",
    search: "Find a room",
    none: "No rooms yet. Create one under Rooms in the feed.",
    noMatch: "No room has that name.",
    more: "Type a name to find other rooms.",
    chosen: "Posting in",
    remove: "Remove from the room",
  },
  discard: {
    action: "Discard the draft",
    title: "Discard this draft?",
    message: "Its text and photo will be erased from this phone.",
    confirm: "Discard",
  },
  review: {
    title: "Publish for good?",
    warning:
      "A public post cannot be recalled. Devices, relays, archives and readers may copy it, and other phones may upload it. A phone that gets it directly from yours can tell that you wrote it.",
    preview: "Everyone will see",
    back: "Keep editing",
    confirm: "Publish",
  },
  failures: {
    text_empty: "Write something first.",
    text_too_long: `Shorten the text to ${count(LIMITS.text)} characters.`,
    broken_character:
      "A character here is damaged, perhaps half of an emoji. Delete it and type it again.",
    too_many_links: `A post holds up to ${LIMITS.links} links.`,
    link_too_long: `A link can be up to ${count(LIMITS.link)} characters.`,
    link_not_web: "Only web links (http or https) can be added.",
    link_has_space: "A link cannot hold a space. Add one link to each field.",
    link_has_login:
      "This is an email address, or a link with a login. Remove the part up to the @.",
    link_invalid: "This is not a web address like example.org/page.",
    source_too_long: `Shorten the source to ${LIMITS.source} characters.`,
    area_too_long: `Shorten the area to ${LIMITS.areaLabel} characters.`,
    area_out_of_range:
      "Latitude runs from -90 to 90, and longitude from -180 to 180.",
    area_not_a_pair:
      "This looks like an exact position. Type a name, or one pair like 51.5073, -0.1276, which will be rounded.",
    camera_denied: "This app is not allowed to use the camera.",
    location_denied: `This app is not allowed to use your location. ${TYPE_INSTEAD}`,
    location_off: `Location is switched off on this phone. ${TYPE_INSTEAD}`,
    location_vague: `This phone does not know your position to within 1 km. ${TYPE_INSTEAD}`,
    location_unavailable: `This phone could not find your position. ${TYPE_INSTEAD}`,
  } satisfies Record<InputFailure | LocationFailure | "camera_denied", string>,
};
