import { readdirSync } from 'node:fs'
import { router } from 'expo-router'
import { disk } from '@/lib/storage/disk'
import { logSeveral } from '@/stores/log-actions'
import { saveRecord } from '@/stores/tracker-store'
import { act, openSetUpApp, screen, stayInBackground, wait } from '../support/render-app'

const WEEK_MS = 7 * 86_400_000
const ROUTES = readdirSync('src/app/(app)', { recursive: true }).flatMap(path => /([a-z][a-z-]*)\.tsx$/.exec(path)?.[1] ?? []).filter(name => name !== 'layout')

// Opening SOS is itself a record: the craving must survive an app that is closed midway.
const stored = () => disk.getAllKeys().filter(key => !key.startsWith('cravings')).map(key => [key, disk.getString(key)])

it('draws every screen, over weeks that are not stored, without a write', async () => {
  await openSetUpApp('/today', { cost: { unitPrice: '5', puffsPerUnit: 20 } })
  await act(async () => {
    logSeveral({ count: 150, time: null, triggerId: 'coffee' })
    saveRecord('entitlement', { premium: true, expiresAt: 9e12 })
  })
  await stayInBackground(5 * WEEK_MS)
  const before = stored()
  expect(ROUTES.length).toBeGreaterThan(9)
  for (const route of ROUTES) {
    await act(async () => router.navigate(`/${route}`))
    await wait(100)
    expect(screen.queryByText('This screen couldn’t be shown')).toBeNull()
    expect([route, stored()]).toEqual([route, before])
  }
})
