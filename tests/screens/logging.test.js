import { changeTrigger } from '@/stores/trigger-actions'
import { act, openSetUpApp, press, pressText, screen, type, wait } from '../support/render-app'

it('logs from a counter, and asks about a lower reading only once the typing pauses', async () => {
  await openSetUpApp()
  await press('open-bulk')
  await press('open-counter')
  await type('counter-input', '1000')
  await press('sheet-save')
  await pressText('Counter reading')
  await type('counter-input', '14')
  expect(screen.queryByText(/new or reset device\?/)).toBeNull()
  await wait(700)
  expect(screen.getByText(/new or reset device\?/)).toBeOnTheScreen()
  await pressText('New or reset device')
  await type('counter-input', '1450')
  await press('sheet-save')
  expect(screen.getByTestId('today-total')).toHaveTextContent('450')
})

it('shows the note to self of a trigger that is chosen in a sheet', async () => {
  await openSetUpApp()
  await act(async () => changeTrigger('coffee', { intention: 'Hold the cup' }))
  await press('open-bulk')
  await press('trigger-coffee')
  expect(screen.getByText('Hold the cup')).toBeOnTheScreen()
  await press('trigger-coffee')
  await press('bulk-save')
  await press('run')
  await press('trigger-coffee')
  expect(screen.getByTestId('notice')).toHaveTextContent('Hold the cup')
})
