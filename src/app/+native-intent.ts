/** A launch with no link starts at Today, which saves drawing the start route and then leaving it. */
export function redirectSystemPath({ path, initial }: { path: string, initial: boolean }): string {
  return initial && /^(?:[\w.+-]+:)?\/*$/.test(path) ? '/today' : path
}
