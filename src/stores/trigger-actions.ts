import type { Trigger } from '@/domain/triggers'
import { hasRoom, withTriggerAt } from '@/domain/triggers'
import { currentRecords, saveRecord } from './tracker-store'

/** A new trigger goes first, the one place that every phone shows without scrolling. False if no more can be active. */
export function addTrigger(name: string, intention: string | null = null): boolean {
  const { triggers } = currentRecords()
  if (!hasRoom(triggers))
    return false
  // The time keeps a new id apart from any that entries still carry after a damaged list was set aside.
  const id = `own-${triggers.length}-${Date.now().toString(36)}`
  saveRecord('triggers', [{ id, name, archived: false, intention }, ...triggers])
  return true
}

/** False, with nothing changed, if it would restore a trigger when no more can be active. */
export function changeTrigger(id: string, changes: Partial<Omit<Trigger, 'id'>>): boolean {
  const { triggers } = currentRecords()
  if (changes.archived === false && !hasRoom(triggers))
    return false
  saveRecord('triggers', triggers.map(trigger => (trigger.id === id ? { ...trigger, ...changes } : trigger)))
  return true
}

export function moveTrigger(id: string, place: number): void {
  saveRecord('triggers', withTriggerAt(currentRecords().triggers, id, place))
}
