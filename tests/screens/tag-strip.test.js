import * as icons from '@/components/triggers/trigger-icon'
import { openSetUpApp, press, screen, wait } from '../support/render-app'

it('shows and hides the chips without drawing one again', async () => {
  await openSetUpApp()
  await wait(1000)
  const drawChip = jest.spyOn(icons, 'triggerIcon')
  expect(screen.queryByRole('checkbox')).toBeNull()
  await press('log-puff')
  await wait(4000)
  await press('log-puff')
  await wait(4000)
  expect(screen.getAllByRole('checkbox')).toHaveLength(6)
  await wait(1100)
  expect(screen.queryByRole('checkbox')).toBeNull()
  expect(drawChip).not.toHaveBeenCalled()

  await press('log-puff')
  await press('trigger-coffee')
  await press('trigger-coffee')
  expect(new Set(drawChip.mock.calls.flat())).toEqual(new Set(['coffee']))
})

it('lets the chips go on time when the clock is set back', async () => {
  await openSetUpApp()
  await press('log-puff')
  jest.setSystemTime(Date.now() - 3_600_000)
  await wait(5100)
  expect(screen.queryByRole('checkbox')).toBeNull()
})
