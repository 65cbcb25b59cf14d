import type { ReactNode } from 'react'
import Calculator from 'lucide-react-native/icons/calculator'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Segments } from '@/components/ui/segments'
import { TextField } from '@/components/ui/text-field'
import { estimateFromHabit, estimateFromUnit, MAX_DAYS_PER_UNIT, PUFFS_EACH_TIME, TIMES_A_DAY } from '@/domain/estimate'
import { BASELINE, PUFFS_PER_UNIT } from '@/domain/limits'
import { parseDecimal, parseWhole } from '@/domain/typed-input'
import { useTypedForm } from '@/hooks/use-typed-form'

const METHODS = ['byUnit', 'byHabit'] as const

interface EstimatorProps {
  /** `puffsPerUnit` comes along when the estimate was made from it. */
  onUse: (puffs: number, puffsPerUnit: number | undefined) => void
}

function Estimate({ puffs, onUse }: { puffs: number, onUse: (puffs: number) => void }): ReactNode {
  const { t } = useTranslation()
  const usable = Math.min(puffs, BASELINE.max)
  return (
    <>
      {puffs > usable && (
        <Copy type="small" aria-live="polite">
          {t('baseline.overLimit', { puffs, max: BASELINE.max })}
        </Copy>
      )}
      <Button testID="use-estimate" label={t('baseline.use', { puffs: usable })} onPress={() => onUse(usable)} />
    </>
  )
}

export function Estimator({ onUse }: EstimatorProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [method, setMethod] = useState<(typeof METHODS)[number]>('byUnit')
  const { texts, field } = useTypedForm({ perUnit: '', days: '', times: '', each: '' })
  if (!isOpen)
    return <Button look="secondary" icon={Calculator} label={t('baseline.estimate')} onPress={() => setIsOpen(true)} />

  const perUnit = parseWhole(texts.perUnit, PUFFS_PER_UNIT)
  const days = parseDecimal(texts.days, MAX_DAYS_PER_UNIT)
  const times = parseWhole(texts.times, TIMES_A_DAY)
  const each = parseWhole(texts.each, PUFFS_EACH_TIME)
  const puffs
    = method === 'byUnit'
      ? perUnit.value && days.value && estimateFromUnit(perUnit.value, days.value)
      : times.value && each.value && estimateFromHabit(times.value, each.value)

  const take = (estimate: number): void => {
    onUse(estimate, perUnit.value)
    setIsOpen(false)
  }

  return (
    <Card>
      <Segments
        label={t('baseline.method')}
        options={METHODS}
        value={method}
        nameOf={option => t(`baseline.${option}`)}
        onChange={setMethod}
      />
      {method === 'byUnit'
        ? (
            <>
              <TextField label={t('cost.puffsPerUnit')} problem={perUnit.problem} {...field('perUnit')} />
              <TextField label={t('baseline.daysItLasts')} inputMode="decimal" problem={days.problem} {...field('days')} />
            </>
          )
        : (
            <>
              <TextField label={t('baseline.timesADay')} problem={times.problem} {...field('times')} />
              <TextField label={t('baseline.puffsEachTime')} problem={each.problem} {...field('each')} />
            </>
          )}
      {typeof puffs === 'number' && <Estimate puffs={puffs} onUse={take} />}
    </Card>
  )
}
