import { router } from 'expo-router'
import { setDayTotal } from '@/stores/log-actions'
import { changeCosts } from '@/stores/plan-actions'
import { useTrackerStore } from '@/stores/tracker-store'
import { act, openSetUpApp, screen, stayInBackground } from '../support/render-app'

const DAY = 86_400_000
const cost = { unitPrice: '5', puffsPerUnit: 20 }

it('keeps an earned money milestone in its currency, and shows the locked ones in the new one', async () => {
  await openSetUpApp('/progress', { cost })
  await act(async () => setDayTotal(useTrackerStore.getState().tracker.today, 120))
  await stayInBackground(DAY)
  await act(async () => changeCosts({ cost, currency: 'EUR', deviceType: 'pod' }, { correctsEarlierWeeks: true }))
  await act(async () => router.navigate('/milestones'))
  expect(screen.getByRole('img', { name: /^\$10 saved\. Earned/ })).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /^€50 saved\. Locked/ })).toBeOnTheScreen()
})

it.each([
  [200, '0', /that you logged or marked No puffs/],
  [10, '1', /opening the app is enough/],
])('says what a glance earns at a budget of %d', async (baseline, days, text) => {
  await openSetUpApp('/progress', { terms: { baseline, goal: 0, pacePct: 10, holdEvery: 4 } })
  await stayInBackground(DAY)
  await stayInBackground(DAY)
  expect(screen.getByTestId('progress-days')).toHaveTextContent(days)
  expect(screen.getByText(text)).toBeOnTheScreen()
})
