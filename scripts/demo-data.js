import { parseArgs } from 'node:util'
import { BASELINE } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { phone } from './headless/phone'
import { liveSteadily } from './headless/steady-user'

const DAYS = { min: 0, max: 3650 }

const { values } = parseArgs({ options: { 'days': { type: 'string' }, 'per-day': { type: 'string' } } })
const days = parseWhole(values.days ?? '', DAYS).value
const perDay = parseWhole(values['per-day'] ?? '', BASELINE).value
if (days === undefined || perDay === undefined) {
  console.error(`Usage: demo-data --days ${DAYS.min}..${DAYS.max} --per-day ${BASELINE.min}..${BASELINE.max}`)
  process.exit(2)
}

liveSteadily({ days, perDay, today: phone.realNow() })
process.stdout.write(`${JSON.stringify(phone.asLocalStorage())}\n`)
