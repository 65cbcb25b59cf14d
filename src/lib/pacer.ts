/** Characters handled between two chances for the screen to draw: some 5000 taps. */
const SLICE = 100_000

/** Is told what share of the work is done. It can stop the work by throwing. */
export type OnProgress = (share: number) => void

/** Gives a function to await after each step of long work, with the number of characters that the step handled. */
export function pacer(total: number, onProgress?: OnProgress): (characters: number) => Promise<void> {
  let done = 0
  let lastPause = 0
  return async (characters) => {
    done += characters
    if (done - lastPause < SLICE)
      return
    lastPause = done
    await new Promise(resolve => setTimeout(resolve))
    onProgress?.(Math.min(1, done / total))
  }
}

/** Reports one stage of the work as the stretch of the whole between `from` and `to`. */
export function stage(onProgress: OnProgress, from: number, to: number): OnProgress {
  return share => onProgress(from + share * (to - from))
}

export function lengthOf(texts: Iterable<string>): number {
  return [...texts].reduce((sum, text) => sum + text.length, 0)
}
