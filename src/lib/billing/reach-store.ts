const REACH_LIMIT_MS = 15_000

/** The store's answer, or null if the request fails or takes more than 15 s. */
export function reachStore<Answer>(request: Promise<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REACH_LIMIT_MS, null)
    void request.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer))
  })
}
