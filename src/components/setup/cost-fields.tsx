import type { ReactNode } from 'react'
import type { CostForm } from '@/hooks/use-cost-form'
import { useTranslation } from 'react-i18next'
import { Segments } from '@/components/ui/segments'
import { TextField } from '@/components/ui/text-field'
import { DEVICE_TYPES } from '@/domain/profile'
import { useFormat } from '@/hooks/use-language'

export function CostFields({
  form: { field, price, puffs, currency, deviceType, setDeviceType },
}: {
  form: CostForm
}): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const readAs = price.value && currency.value && t('cost.readAs', { price: format.price(price.value, currency.value) })
  const lacksPrice = price.problem?.code === 'empty' && puffs.value !== undefined
  const lacksPuffs = puffs.problem?.code === 'empty' && price.value !== undefined
  return (
    <>
      <Segments
        label={t('cost.device')}
        options={DEVICE_TYPES}
        value={deviceType}
        nameOf={type => t(`cost.${type}`)}
        onChange={setDeviceType}
      />
      <TextField
        testID="price-input"
        inputMode="decimal"
        label={t('cost.price')}
        hint={lacksPrice ? t('cost.needsPrice') : readAs}
        problem={price.problem}
        {...field('price')}
      />
      <TextField
        testID="unit-puffs-input"
        label={t('cost.puffsPerUnit')}
        hint={lacksPuffs ? t('cost.needsPuffs') : undefined}
        problem={puffs.problem}
        {...field('puffs')}
      />
      <TextField
        testID="currency-input"
        inputMode="text"
        autoCapitalize="characters"
        label={t('cost.currency')}
        problem={currency.problem}
        {...field('currency')}
      />
    </>
  )
}
