import fc from 'fast-check'
import { activeTriggers, DEFAULT_TRIGGERS, ownerOfName, parseIntention, withTriggerAt } from '@/domain/triggers'
import { LANGUAGES } from '@/locales/languages'
import { APP_TRIGGER_NAMES } from '@/locales/trigger-names'

const ids = triggers => triggers.map(({ id }) => id)

it('moves one active trigger to its place, and disturbs no other', () => {
  fc.assert(fc.property(fc.array(fc.boolean()), fc.nat(), fc.nat(), (flags, from, to) => {
    const triggers = [...flags, false].map((archived, id) => ({ id: `t${id}`, archived }))
    const active = ids(activeTriggers(triggers))
    const [id, place] = [active[from % active.length], to % active.length]
    const moved = withTriggerAt(triggers, id, place)
    expect(ids(activeTriggers(moved)).indexOf(id)).toBe(place)
    expect(ids(activeTriggers(moved)).filter(other => other !== id)).toEqual(active.filter(other => other !== id))
    expect(moved.map(trigger => trigger.archived && trigger.id)).toEqual(triggers.map(trigger => trigger.archived && trigger.id))
  }), { seed: 3 })
})

it('knows the app’s own names in every language and case', () => {
  expect(APP_TRIGGER_NAMES).toHaveLength(LANGUAGES.length)
  const triggers = [...DEFAULT_TRIGGERS, { id: 'own', name: 'Straße', archived: true }]
  const owners = ['KAFFEE', 'café', 'posiłek', '커피', 'untagged', 'Ohne Auslöser', 'STRASSE', 'Tea'].map(name => ownerOfName(name, triggers, APP_TRIGGER_NAMES))
  expect(owners.map(owner => owner?.id ?? owner)).toEqual(['coffee', 'coffee', 'meal', 'coffee', 'untagged', 'untagged', 'own', undefined])
})

it('takes one line of up to 80 characters, or none', () => {
  expect(parseIntention(' I will\nwalk ')).toEqual({ value: 'I will walk' })
  expect(parseIntention(' \n')).toEqual({ value: null })
  expect(parseIntention('🚶‍♀️'.repeat(80)).problem).toBeUndefined()
  expect(parseIntention('a'.repeat(81)).problem).toEqual({ code: 'tooLong', max: 80 })
})
