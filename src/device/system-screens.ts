let openScreenCount = 0;

/** Runs `openScreen` and counts a system screen as open until its promise settles. */
export async function trackSystemScreen<Result>(
  openScreen: () => Promise<Result>,
): Promise<Result> {
  openScreenCount += 1;
  try {
    return await openScreen();
  } finally {
    openScreenCount -= 1;
  }
}

export function isSystemScreenOpen(): boolean {
  return openScreenCount > 0;
}
