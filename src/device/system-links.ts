const INCOMING_SHARE_LINK = 'paperbark://expo-sharing';

/**
 * An incoming share opens a link that is not a route, and FileSharing reports its files.
 * A null result keeps the current screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(INCOMING_SHARE_LINK)) {
    return path;
  }
  return initial ? '/' : null;
}
