// Prints the store of a lifelike user in week 6, for screenshots and tests. Its argument is the time now, in ISO form.
import { addDays, MIDNIGHT } from '@/domain/day'
import { momentDuring } from '@/domain/entry-rules'
import { budgetOf } from '@/domain/week'
import { clock, now } from '@/lib/clock'
import { logPuff, markDay, setDayTotal } from '@/stores/log-actions'
import { answerQuestion, dismissPrompt } from '@/stores/plan-actions'
import { setContact } from '@/stores/settings-actions'
import { spreadTagOverRun, toggleTag } from '@/stores/tag-actions'
import { saveRecord, trackerAt } from '@/stores/tracker-store'
import { phone } from './headless/phone'
import { setUp, wakeOn } from './headless/steady-user'

const DAYS = 38
const EFFORT = [0.97, 1.04, 0.92, 0.99, 0.95, 1.1, 0.94, 0.98]
const HABITS = [
  [7.6, 'coffee', 3],
  [8.4, null, 2],
  [10.2, 'stress', 2],
  [11.3, 'coffee', 2],
  [13.1, 'meal', 3],
  [14.5, null, 1],
  [15.7, 'stress', 3],
  [17.4, 'boredom', 2],
  [19.3, 'meal', 2],
  [21.1, 'social', 3],
  [22.2, null, 1],
]
const SHARES = HABITS.reduce((sum, [, , share]) => sum + share, 0)
const until = Date.parse(process.argv[2])

function vape(day, puffs) {
  for (const [hour, triggerId, share] of HABITS) {
    const { at } = momentDuring({ day, minute: Math.round(hour * 60) }, MIDNIGHT, clock())
    if (at > until)
      return
    for (let puff = 0; puff < Math.round((puffs * share) / SHARES); puff++) {
      phone.setTime(at + puff * 20_000)
      logPuff()
    }
    if (triggerId) {
      toggleTag(triggerId)
      spreadTagOverRun()
    }
  }
}

const startDay = setUp(until, DAYS, {
  terms: { baseline: 240, goal: 0, pacePct: 10, holdEvery: 4 },
  cost: { unitPrice: '12.5', puffsPerUnit: 600 },
})
for (let elapsed = 0; elapsed <= DAYS; elapsed++) {
  const day = addDays(startDay, elapsed)
  wakeOn(day)
  const puffs = Math.round(budgetOf(trackerAt(now()).week) * EFFORT[elapsed % EFFORT.length])
  if (elapsed === 18)
    markDay(day, 'notFullyLogged')
  else if (elapsed === 33)
    setDayTotal(day, puffs)
  else if (elapsed !== 30)
    vape(day, puffs)
}
answerQuestion('no')
dismissPrompt('review')
setContact({ name: 'Home', phone: '+15555550100' })
saveRecord('entitlement', { premium: true, expiresAt: until * 2 })
process.stdout.write(JSON.stringify(phone.asLocalStorage()))
