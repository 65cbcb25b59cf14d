import type { Day } from '@/domain/day'
import type { Entry } from '@/domain/day-log'
import { useTranslation } from 'react-i18next'
import { puffsIn } from '@/domain/day-log'
import { deleteEntries } from '@/stores/entry-actions'
import { closeSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'
import { usePutBack } from './use-undo'

/** Deletes from a sheet, which closes on a notice that can bring the entries back. */
export function useDeleteEntries(): (day: Day, entries: readonly Entry[]) => void {
  const { t } = useTranslation()
  const tryPutBack = usePutBack()
  return (day, entries) => {
    const putBack = deleteEntries(day, entries)
    closeSheet()
    showToast({ text: t('history.deleted', { count: puffsIn(entries) }), action: { label: t('common.undo'), run: () => tryPutBack(putBack) } })
  }
}
