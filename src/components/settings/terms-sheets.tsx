import type { ReactNode } from 'react'
import type { Terms } from '@/domain/budget'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BaselineField } from '@/components/setup/baseline-field'
import { GoalField } from '@/components/setup/goal-field'
import { PaceChoice } from '@/components/setup/pace-choice'
import { Button } from '@/components/ui/button'
import { CheckRow } from '@/components/ui/check-row'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { List, ListRow } from '@/components/ui/list'
import { TextField } from '@/components/ui/text-field'
import { FREE_HOLD_INTERVAL, HOLD_INTERVALS, PACE_PCT } from '@/domain/limits'
import { outlookOf } from '@/domain/outlook'
import { parseBaseline, parseGoal, parseWhole } from '@/domain/typed-input'
import { budgetOf } from '@/domain/week'
import { useIsPremium } from '@/hooks/use-premium'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { changeTerms } from '@/stores/plan-actions'
import { closeSheet } from '@/stores/sheet-store'

interface TermSheetProps {
  term: keyof Terms
  title: string
  isDirty: boolean
  value: number | undefined
  children: ReactNode
}

function openPaywall(): void {
  closeSheet()
  router.navigate('/paywall')
}

function TermSheet({ term, children, ...sheet }: TermSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <FormSheet {...sheet} onSave={value => changeTerms({ [term]: value })}>
      {children}
      <Copy type="small" tone="soft">
        {t('settings.fromNextWeek')}
      </Copy>
    </FormSheet>
  )
}

export function BaselineSheet({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation()
  const form = useTypedForm({ baseline: String(terms.baseline) })
  const baseline = parseBaseline(form.texts.baseline, terms.goal)
  return (
    <TermSheet term="baseline" title={t('settings.baseline')} isDirty={form.isDirty} value={baseline.value}>
      <BaselineField field={form.field('baseline')} problem={baseline.problem} />
    </TermSheet>
  )
}

export function GoalSheet({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation()
  const form = useTypedForm({ goal: String(terms.goal) })
  const goal = parseGoal(form.texts.goal, terms.baseline)
  return (
    <TermSheet term="goal" title={t('settings.goal')} isDirty={form.isDirty} value={goal.value}>
      <GoalField field={form.field('goal')} goal={goal} baseline={terms.baseline} />
    </TermSheet>
  )
}

export function PaceSheet({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  const tracker = useTrackerPart(whole => whole)
  const { week, profile: { startDay } } = tracker
  const form = useTypedForm({ pace: String(terms.pacePct) })
  const pace = parseWhole(form.texts.pace.replace(/%\s*$/, ''), PACE_PCT)
  return (
    <TermSheet term="pacePct" title={t('pace.label')} isDirty={form.isDirty} value={pace.value}>
      <PaceChoice
        from={{ index: week.index, budget: budgetOf(week) }}
        startDay={startDay}
        terms={terms}
        project={paced => outlookOf(tracker, paced).weeks}
        value={pace.value}
        onChange={pct => form.field('pace').onChangeText(String(pct))}
      />
      {isPremium
        ? (
            <TextField
              testID="pace-input"
              label={t('pace.custom')}
              hint={t('pace.customHint')}
              problem={pace.problem}
              {...form.field('pace')}
            />
          )
        : (
            <Button look="secondary" icon={Lock} label={t('pace.customLocked')} onPress={openPaywall} />
          )}
    </TermSheet>
  )
}

export function HoldSheet({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  const [holdEvery, setHoldEvery] = useState(terms.holdEvery)
  return (
    <TermSheet term="holdEvery" title={t('settings.hold')} isDirty={holdEvery !== terms.holdEvery} value={holdEvery}>
      <List>
        {HOLD_INTERVALS.map((count) => {
          const label = t('settings.holdEvery', { count })
          // An interval chosen with Premium stays in force after it ends.
          return isPremium || count === FREE_HOLD_INTERVAL || count === terms.holdEvery
            ? (
                <CheckRow key={count} role="radio" label={label} checked={count === holdEvery} onPress={() => setHoldEvery(count)} />
              )
            : (
                <ListRow key={count} label={label} value={t('common.premium')} endIcon={Lock} onPress={openPaywall} />
              )
        })}
      </List>
    </TermSheet>
  )
}
