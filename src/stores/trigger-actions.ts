import type { Trigger } from '@/domain/triggers'
import { save, useSaved } from './saved-store'

export function addTrigger(name: string): void {
  const { triggers } = useSaved.getState()
  // The time keeps a new id apart from any that entries still carry after a damaged list was set aside.
  const id = `own-${triggers.length}-${Date.now().toString(36)}`
  save('triggers', [...triggers, { id, name, archived: false }])
}

export function changeTrigger(id: string, changes: Partial<Omit<Trigger, 'id'>>): void {
  save(
    'triggers',
    useSaved.getState().triggers.map(trigger => (trigger.id === id ? { ...trigger, ...changes } : trigger)),
  )
}
