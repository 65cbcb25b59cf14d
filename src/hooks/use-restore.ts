import type { Backup } from '@/lib/backup/reader'
import type { PickedFile } from '@/lib/file-types'
import type { OnProgress } from '@/lib/pacer'
import { useEffect, useRef, useState } from 'react'
import { readBackupFile } from '@/lib/backup/reader'
import { Refusal } from '@/lib/backup/refusal'
import { restoreBackup } from '@/stores/backup-actions'

type Step
  = | { name: 'checking' | 'restoring', share: number }
    | { name: 'asking', backup: Backup }
    | { name: 'refused', refusal: Refusal }

function refused(error: unknown): Step {
  return { name: 'refused', refusal: error instanceof Refusal ? error : new Refusal('unreadable') }
}

/** Checks `file`, then waits for `confirm`. Unmounting calls off whichever is under way. */
export function useRestore(file: PickedFile): { step: Step, confirm: (backup: Backup) => Promise<void> } {
  const [step, setStep] = useState<Step>({ name: 'checking', share: 0 })
  const isWantedRef = useRef(true)
  const [progressOf] = useState(() => (name: 'checking' | 'restoring'): OnProgress => (share) => {
    if (!isWantedRef.current)
      throw new Error('Called off')
    setStep({ name, share })
  })

  useEffect(() => {
    isWantedRef.current = true
    void readBackupFile(file, progressOf('checking')).then((backup): Step => ({ name: 'asking', backup }), refused).then(setStep)
    return () => {
      isWantedRef.current = false
    }
  }, [file, progressOf])

  const confirm = async (backup: Backup): Promise<void> => {
    setStep({ name: 'restoring', share: 0 })
    await restoreBackup(backup, progressOf('restoring')).catch(error => setStep(refused(error)))
  }
  return { step, confirm }
}
