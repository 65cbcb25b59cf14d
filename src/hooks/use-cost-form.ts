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
  /** Undefined while a field is refused, or a price lacks its puffs. With no price there is no cost. */
  value: CostDetails | undefined
}

function priceText({ cost, currency }: CostDetails): string {
  const price = cost?.unitPrice ?? ''
  const places = price.split('.')[1]?.length
  return places ? new Big(price).toFixed(Math.max(places, currencyDecimals(currency))) : price
}

function costOf(price: Checked<string>, puffs: Checked<number>): CostDetails['cost'] | undefined {
  if (price.problem?.code === 'empty')
    return !puffs.problem || puffs.problem.code === 'empty' ? null : undefined
  return price.problem || puffs.problem ? undefined : { unitPrice: price.value, puffsPerUnit: puffs.value }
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

  const cost = costOf(price, puffs)
  const value = currency.problem || cost === undefined ? undefined : { cost, deviceType, currency: currency.value }
  const isDirty = form.isDirty || deviceType !== saved.deviceType
  return { ...form, isDirty, deviceType, setDeviceType, price, puffs, currency, value }
}
