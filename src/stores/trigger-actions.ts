import type { Trigger } from '@/domain/triggers'
import { currentRecords, saveRecord } from './tracker-store'

export function addTrigger(name: string): void {
  const { triggers } = currentRecords()
  // The time keeps a new id apart from any that entries still carry after a damaged list was set aside.
  const id = `own-${triggers.length}-${Date.now().toString(36)}`
  saveRecord('triggers', [...triggers, { id, name, archived: false, intention: null }])
}

export function changeTrigger(id: string, changes: Partial<Omit<Trigger, 'id'>>): void {
  saveRecord('triggers', currentRecords().triggers.map(trigger => (trigger.id === id ? { ...trigger, ...changes } : trigger)))
}
