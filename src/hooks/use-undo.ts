import { useTranslation } from 'react-i18next'
import { useLogSession } from '@/stores/log-session'
import { showToast } from '@/stores/toast-store'
import { undoLast } from '@/stores/undo-actions'
import { useDayName } from './use-day-name'
import { useTrackerPart } from './use-tracker'

export function useUndo(): { canUndo: boolean, undo: () => void } {
  const { t } = useTranslation()
  const dayName = useDayName()
  const today = useTrackerPart(tracker => tracker.today)
  const hasEntries = useTrackerPart(tracker => tracker.todayLog.entries.length > 0)
  const hasStep = useLogSession(session => session.undoStep?.madeOn === today)

  const undo = (): void => {
    const undone = undoLast()
    if (!undone)
      return
    const { day, puffs, total, putBack } = undone
    showToast({
      text: `${t('today.undone', { count: puffs })} · ${dayName(day)}: ${total}`,
      // One puff is quicker to tap again.
      action: puffs > 1 ? { label: t('today.putBack'), run: putBack } : undefined,
    })
  }
  return { canUndo: hasEntries || hasStep, undo }
}
