import type { Reminders } from './types'
import { phoneReminders } from './phone-reminders'

export const reminders: Reminders = phoneReminders
