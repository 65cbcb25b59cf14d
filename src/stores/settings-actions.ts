import type { Contact } from '@/domain/profile'
import type { Preferences } from '@/lib/storage/keys'
import { currentRecords, saveRecord } from './tracker-store'

export function setPreferences(changes: Partial<Preferences>): void {
  saveRecord('preferences', { ...currentRecords().preferences, ...changes })
}

export function setContact(contact: Contact | null): void {
  saveRecord('contact', contact)
}
