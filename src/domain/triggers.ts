import type { Checked } from './checked'
import { refuse } from './checked'
import { MAX_TRIGGER_NAME } from './limits'
import { parseName } from './typed-input'

const BUILT_IN_TRIGGERS = ['stress', 'boredom', 'coffee', 'meal', 'social', 'other'] as const
export type BuiltInTrigger = (typeof BUILT_IN_TRIGGERS)[number]

export interface Trigger {
  id: string
  /** Null for a built-in trigger, whose name follows the language. */
  name: string | null
  archived: boolean
  /** The user's own line about what they will do instead. */
  intention: string | null
}

export const DEFAULT_TRIGGERS: Trigger[] = BUILT_IN_TRIGGERS.map(id => ({ id, name: null, archived: false, intention: null }))

export function isBuiltIn(id: string): id is BuiltInTrigger {
  return (BUILT_IN_TRIGGERS as readonly string[]).includes(id)
}

// Upper case first, so that "Straße" and "STRASSE" fold alike.
function foldCase(name: string): string {
  return name.normalize('NFKC').toUpperCase().toLowerCase()
}

export function parseTriggerName(typed: string, takenNames: readonly string[]): Checked<string> {
  const name = parseName(typed, MAX_TRIGGER_NAME)
  const isTaken = name.value !== undefined && takenNames.map(foldCase).includes(foldCase(name.value))
  return isTaken ? refuse('nameTaken') : name
}
