import type { Entry } from '@/domain/day-log'
import { useTranslation } from 'react-i18next'
import { puffsByTrigger, puffsIn } from '@/domain/day-log'
import { useTriggerName } from './use-trigger-name'

/** How a group of entries is tagged, as in "Coffee, 1 of 8". Null if none of them is. */
export function useTagSummary(): (entries: readonly Entry[]) => string | null {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  return (entries) => {
    const shares = puffsByTrigger(entries)
    const [first, ...others] = [...shares.keys()].filter(id => id !== null)
    if (first === undefined)
      return null
    const trigger = others.length > 0 ? t('run.mixed') : nameOf(first)
    const total = puffsIn(entries)
    return shares.has(null) ? t('run.partly', { trigger, tagged: total - shares.get(null)!, total }) : trigger
  }
}
