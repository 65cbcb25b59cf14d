import { useFormat } from './use-language'

const LEAST = 0.01

/** Writes a share as a percentage, without rounding a few to none or most to all. */
export function useShareText(): (share: number) => string {
  const { percent } = useFormat()
  return (share) => {
    if (share > 0 && share < LEAST)
      return `<${percent(LEAST)}`
    return share < 1 && share > 1 - LEAST ? `>${percent(1 - LEAST)}` : percent(share)
  }
}
