import type { Earned } from '@/domain/milestones'
import type { Contact } from '@/domain/profile'
import type { Answered } from '@/domain/prompts'
import type { Trigger } from '@/domain/triggers'
import type { Entitlement } from '@/lib/billing/types'
import type { Preferences } from '@/lib/storage/keys'
import type { RecordKey } from '@/lib/storage/records'
import { create } from 'zustand'
import { DEFAULT_TRIGGERS } from '@/domain/triggers'
import { KEYS } from '@/lib/storage/keys'
import { read, write } from '@/lib/storage/records'
import { commit } from '@/lib/storage/writer'

/** The small records, which are held in memory whole. */
export interface Saved {
  preferences: Preferences
  triggers: Trigger[]
  earned: Earned
  answered: Answered
  contact: Contact | null
  entitlement: Entitlement
}

const DEFAULTS: Saved = {
  preferences: { language: null, theme: 'system' },
  triggers: DEFAULT_TRIGGERS,
  earned: {},
  answered: {},
  contact: null,
  entitlement: { premium: false, expiresAt: null },
}

const keys: { [Name in keyof Saved]: RecordKey<Saved[Name]> } = KEYS

export const useSaved = create<Saved>(() => DEFAULTS)

export function loadSaved(): void {
  const load = <Name extends keyof Saved>(name: Name): [Name, Saved[Name]] => [name, read(keys[name]) ?? DEFAULTS[name]]
  useSaved.setState(Object.fromEntries((Object.keys(DEFAULTS) as (keyof Saved)[]).map(load)))
  // MMKV overwrites a store of one key in place, which a kill can empty. This keeps a second key beside the format.
  if (!read(KEYS.preferences))
    write(KEYS.preferences, DEFAULTS.preferences)
}

/** Changes a record as part of a larger action, whose commit saves it. */
export function stageSaved<Name extends keyof Saved>(name: Name, value: Saved[Name]): void {
  write(keys[name], value)
  useSaved.setState({ [name]: value })
}

export function save<Name extends keyof Saved>(name: Name, value: Saved[Name]): void {
  stageSaved(name, value)
  commit()
}
