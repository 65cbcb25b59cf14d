import type { Contact } from '@/domain/profile'
import type { Preferences } from '@/lib/storage/keys'
import { save, useSaved } from './saved-store'

export function setPreferences(changes: Partial<Preferences>): void {
  save('preferences', { ...useSaved.getState().preferences, ...changes })
}

export function setContact(contact: Contact | null): void {
  save('contact', contact)
}
