import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CostFields } from '@/components/setup/cost-fields'
import { CheckRow } from '@/components/ui/check-row'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { List } from '@/components/ui/list'
import { useCostForm } from '@/hooks/use-cost-form'
import { useTrackerPart } from '@/hooks/use-tracker'
import { changeCosts } from '@/stores/plan-actions'

export function CostSheet(): ReactNode {
  const { t } = useTranslation()
  const profile = useTrackerPart(tracker => tracker.profile)
  const hasEarlierWeeks = useTrackerPart(tracker => tracker.week.index > 1)
  const hadPrice = useTrackerPart(tracker => tracker.profile.cost !== null || tracker.profile.earlierCosts.length > 0)
  const form = useCostForm(profile)
  const [choice, setChoice] = useState<boolean>()

  const canCorrect = hasEarlierWeeks && hadPrice && form.price.problem?.code !== 'empty'
  const newCurrency = form.currency.value === profile.currency ? undefined : form.currency.value
  // Nothing is converted, so an old price of 13,000 won would otherwise count as 13,000 euros.
  const correctsEarlierWeeks = canCorrect && (choice ?? newCurrency !== undefined)

  return (
    <FormSheet
      title={t('settings.costs')}
      isDirty={form.isDirty || choice !== undefined}
      value={form.value}
      onSave={details => changeCosts(details, { correctsEarlierWeeks })}
    >
      <CostFields form={form} />
      {hadPrice && newCurrency && (
        <Copy type="small" tone="soft">
          {t('cost.notConverted', { currency: newCurrency })}
        </Copy>
      )}
      {canCorrect && (
        <List>
          <CheckRow
            testID="correct-earlier-weeks"
            label={t('cost.earlierToo')}
            detail={t(correctsEarlierWeeks ? 'cost.forAllWeeks' : 'cost.fromThisWeek')}
            checked={correctsEarlierWeeks}
            onPress={() => setChoice(!correctsEarlierWeeks)}
          />
        </List>
      )}
    </FormSheet>
  )
}
