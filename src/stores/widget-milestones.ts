// Android's widget ends days while no screen shows, and the process rarely lasts until the next open.
// The milestones that those days bring wait on disk for their announcement.
import { array, string } from 'zod/mini'
import { MILESTONES } from '@/domain/milestones'
import { read, recordKey } from '@/lib/storage/records'
import { transact } from '@/lib/storage/transaction'
import { clearFreshMilestones, useFreshMilestones } from './milestone-store'
import { useTrackerStore } from './tracker-store'

const UNANNOUNCED = recordKey<string[]>('unannounced-milestones', array(string()))

export function holdMilestones(): void {
  const keys = useFreshMilestones.getState().milestones.map(({ key }) => key)
  if (keys.length > 0) {
    transact(({ write }) => write(UNANNOUNCED, [...(read(UNANNOUNCED) ?? []), ...keys]))
    clearFreshMilestones()
  }
}

export function releaseMilestones(): void {
  const { tracker } = useTrackerStore.getState()
  const keys = tracker && read(UNANNOUNCED)
  if (keys) {
    transact(({ remove }) => remove(UNANNOUNCED))
    const held = MILESTONES.filter(({ key }) => keys.includes(key) && key in tracker.earned)
    useFreshMilestones.setState(({ milestones }) => ({ milestones: [...new Set([...held, ...milestones])] }))
  }
}
