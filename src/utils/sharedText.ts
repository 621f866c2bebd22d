import type { ImportSource } from '../store/importQueue';

/** Returns the text of `sokuri://import?text=<encoded text>`, or null for any other URL. */
export function parseSharedText(url: string): string | null {
  const [, encodedText] =
    /^sokuri:\/\/import\/?\?(?:.*&)?text=([^&#]+)/.exec(url) ?? [];
  try {
    return encodedText ? decodeURIComponent(encodedText) : null;
  } catch {
    return null;
  }
}

export function containsLink(text: string): boolean {
  return /https?:\/\//i.test(text);
}

/** Shared text is a post's link with some prose around it, or else the recipe itself. */
export function toImportSource(sharedText: string): ImportSource {
  return containsLink(sharedText) ? { url: sharedText } : { text: sharedText };
}
