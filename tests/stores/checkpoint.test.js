import fc from 'fast-check'
import { countTo } from '@/domain/count'
import { goThrough, steps } from '../support/lives'
import { app, live, POD, progress, repeat, setUp, tracker } from '../support/phone'

it('always equals a count of the logs from week 1', () => {
  fc.assert(fc.property(steps(120), (life) => {
    setUp()
    goThrough(life, () => {
      const stored = require('@/stores/repository').readStored(app.read)
      const { checkpoint: counted } = countTo({ ...stored, cachedDigestOn() {} }, stored.checkpoint)
      expect({ ...stored.checkpoint, proven: null }).toEqual({ ...counted, proven: null })
    })
  }), { seed: 21, numRuns: 25 })
})

it('follows a price that is saved again for the earlier weeks', () => {
  setUp()
  live(0, [...repeat(100), 0])
  app.changeCosts({ cost: { ...POD, unitPrice: '1' }, currency: 'USD', deviceType: 'pod' })
  app.changeCosts({ cost: tracker().profile.cost, currency: 'USD', deviceType: 'pod' }, { correctsEarlierWeeks: true })
  expect(progress().saved).toBe(35)
})
