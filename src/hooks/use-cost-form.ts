import type { TypedForm } from './use-typed-form'
import type { Checked } from '@/domain/checked'
import type { CostDetails } from '@/domain/profile'
import { useState } from 'react'
import { MAX_PRICE, PUFFS_PER_UNIT } from '@/domain/limits'
import { parseCurrency, parseDecimal, parseWhole } from '@/domain/typed-input'
import { currencyCodes } from '@/lib/region'
import { useTypedForm } from './use-typed-form'

export interface CostForm extends TypedForm<'price' | 'puffs' | 'currency'> {
  deviceType: CostDetails['deviceType']
  setDeviceType: (deviceType: CostDetails['deviceType']) => void
  price: Checked<string>
  puffs: Checked<number>
  currency: Checked<string>
  /** Undefined unless the price and the puffs are both valid or both empty. */
  value: CostDetails | undefined
}

export function useCostForm(saved: CostDetails): CostForm {
  const form = useTypedForm({
    price: saved.cost?.unitPrice.replace(/\.\d$/, '$&0') ?? '',
    puffs: String(saved.cost?.puffsPerUnit ?? ''),
    currency: saved.currency,
  })
  const [deviceType, setDeviceType] = useState(saved.deviceType)
  const price = parseDecimal(form.texts.price, MAX_PRICE)
  const puffs = parseWhole(form.texts.puffs, PUFFS_PER_UNIT)
  const currency = parseCurrency(form.texts.currency, [saved.currency, ...currencyCodes()])

  const cost = price.problem || puffs.problem ? null : { unitPrice: price.value, puffsPerUnit: puffs.value }
  const isBlank = [price, puffs].every(({ problem }) => problem?.code === 'empty')
  const value = currency.problem || !(cost || isBlank) ? undefined : { cost, deviceType, currency: currency.value }
  return { ...form, deviceType, setDeviceType, price, puffs, currency, value }
}
