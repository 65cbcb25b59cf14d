import type { TypedForm } from './use-typed-form'
import type { Checked } from '@/domain/checked'
import type { CostDetails } from '@/domain/profile'
import Big from 'big.js'
import { useState } from 'react'
import { PUFFS_PER_UNIT } from '@/domain/limits'
import { parseCurrency, parsePrice, parseWhole } from '@/domain/typed-input'
import { currencyDecimals } from '@/lib/format'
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

function priceText({ cost, currency }: CostDetails): string {
  const price = cost?.unitPrice ?? ''
  const places = price.split('.')[1]?.length
  return places ? new Big(price).toFixed(Math.max(places, currencyDecimals(currency))) : price
}

export function useCostForm(saved: CostDetails): CostForm {
  const form = useTypedForm({
    price: priceText(saved),
    puffs: String(saved.cost?.puffsPerUnit ?? ''),
    currency: saved.currency,
  })
  const [deviceType, setDeviceType] = useState(saved.deviceType)
  const puffs = parseWhole(form.texts.puffs, PUFFS_PER_UNIT)
  const currency = parseCurrency(form.texts.currency, [saved.currency, ...currencyCodes()])
  const code = currency.value ?? saved.currency
  const price = parsePrice(form.texts.price, { code, decimals: currencyDecimals(code) })

  const cost = price.problem || puffs.problem ? null : { unitPrice: price.value, puffsPerUnit: puffs.value }
  const isBlank = [price, puffs].every(({ problem }) => problem?.code === 'empty')
  const value = currency.problem || !(cost || isBlank) ? undefined : { cost, deviceType, currency: currency.value }
  const isDirty = form.isDirty || deviceType !== saved.deviceType
  return { ...form, isDirty, deviceType, setDeviceType, price, puffs, currency, value }
}
