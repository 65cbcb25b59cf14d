import type { Toast } from '@/stores/toast-store'
import type { PutBack, Undone } from '@/stores/undo-actions'
import { useRef, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useLogSession } from '@/stores/log-session'
import { showToast, useToast } from '@/stores/toast-store'
import { useTrackerStore } from '@/stores/tracker-store'
import { nextUndoStep, undoLast } from '@/stores/undo-actions'
import { useDayName } from './use-day-name'

function onLogChange(listener: () => void): () => void {
  const stops = [useTrackerStore.subscribe(listener), useLogSession.subscribe(listener)]
  return () => stops.forEach(stop => stop())
}

function hasStep(): boolean {
  const { tracker } = useTrackerStore.getState()
  return tracker !== null && nextUndoStep(tracker) !== null
}

/** Runs a put-back, and says why if it is refused. True if it went through. */
export function usePutBack(): (putBack: PutBack) => boolean {
  const { t } = useTranslation()
  return (putBack) => {
    const problem = putBack()
    if (problem)
      showToast({ text: t(`problem.${problem.code}`, { min: problem.min, max: problem.max }) })
    return !problem
  }
}

export function useUndo(): { canUndo: boolean, undo: () => void } {
  const { t } = useTranslation()
  const dayName = useDayName()
  const tryPutBack = usePutBack()
  const canUndo = useSyncExternalStore(onLogChange, hasStep)
  const noticeRef = useRef<Toast>(null)

  const describe = ({ day, dayCount, puffs, total, isReading }: Undone): Toast => {
    if (isReading && puffs === 0)
      return { text: t('undone.reading') }
    const what = puffs > 0 ? t('today.undone', { count: puffs }) : t('undone.total')
    return dayCount > 1
      ? { text: `${what} · ${t('common.days', { count: dayCount })}` }
      : { text: t('undone.leaving', { what, day: dayName(day), total }), laterText: what }
  }

  const show = (notice: Toast): void => {
    noticeRef.current = notice
    showToast(notice)
  }

  const undo = (): void => {
    const undone = undoLast()
    if (!undone)
      return
    // Each Put back brings up the notice that its own replaced, so Undo pressed too often loses nothing.
    const replaced = useToast.getState().toast === noticeRef.current ? noticeRef.current : null
    const run = (): void => {
      if (tryPutBack(undone.putBack) && replaced)
        show(replaced)
    }
    show({ ...describe(undone), action: { label: t('today.putBack'), run } })
  }
  return { canUndo, undo }
}
