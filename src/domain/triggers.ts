import type { Checked } from './checked'
import { refuse } from './checked'
import { MAX_TRIGGER_NAME } from './limits'
import { parseName } from './typed-input'

const BUILT_IN_TRIGGERS = ['stress', 'boredom', 'coffee', 'meal', 'social', 'other'] as const
export type BuiltInTrigger = (typeof BUILT_IN_TRIGGERS)[number]

export const MAX_ACTIVE_TRIGGERS = 30
export const MAX_INTENTION = 80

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

export function activeTriggers(triggers: readonly Trigger[]): Trigger[] {
  return triggers.filter(({ archived }) => !archived)
}

export function hasRoom(triggers: readonly Trigger[]): boolean {
  return activeTriggers(triggers).length < MAX_ACTIVE_TRIGGERS
}

/** Moves an active trigger to `place` among the active ones. Archived ones keep their places for when they return. */
export function withTriggerAt(triggers: readonly Trigger[], id: string, place: number): Trigger[] {
  const active = activeTriggers(triggers)
  const order = active.filter(trigger => trigger.id !== id)
  order.splice(Math.max(0, place), 0, ...active.filter(trigger => trigger.id === id))
  return triggers.map(trigger => (trigger.archived ? trigger : order.shift()!))
}

// Upper case first, so that "Straße" and "STRASSE" fold alike.
function foldCase(name: string): string {
  return name.normalize('NFKC').toUpperCase().toLowerCase()
}

function isAmong(name: string, names: readonly string[]): boolean {
  return names.map(foldCase).includes(foldCase(name))
}

export function parseTriggerName(typed: string, takenNames: readonly string[]): Checked<string> {
  const name = parseName(typed, MAX_TRIGGER_NAME)
  return name.value !== undefined && isAmong(name.value, takenNames) ? refuse('nameTaken') : name
}

/** What the app calls its own triggers, and puffs with none, in one language. */
type AppNames = Record<BuiltInTrigger | 'untagged', string>

/** Whose name this is in any language, since the language can change after a trigger is named. */
export function ownerOfName(name: string, triggers: readonly Trigger[], languages: readonly AppNames[]): Trigger | 'untagged' | undefined {
  const namesOf = ({ id, name: own }: Trigger): string[] => (isBuiltIn(id) ? languages.map(names => names[id]) : [own ?? ''])
  return isAmong(name, languages.map(({ untagged }) => untagged)) ? 'untagged' : triggers.find(trigger => isAmong(name, namesOf(trigger)))
}

/** An empty field means no line. */
export function parseIntention(typed: string): Checked<string | null> {
  const intention = parseName(typed, MAX_INTENTION)
  return intention.problem?.code === 'empty' ? { value: null } : intention
}
