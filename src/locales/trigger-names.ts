import de from './de/triggers.json'
import en from './en/triggers.json'
import fr from './fr/triggers.json'
import ko from './ko/triggers.json'
import pl from './pl/triggers.json'

/** The app's own trigger names in every language. Only the form that names a trigger needs them all. */
export const APP_TRIGGER_NAMES = [en, pl, de, fr, ko].map(({ trigger }) => trigger)
