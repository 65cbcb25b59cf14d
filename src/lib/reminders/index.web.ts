import type { Reminders } from './types'
import { localReminders } from './local-reminders'

export const reminders: Reminders = localReminders
