import type { ReactNode } from 'react'
import type { Onboarding, ONBOARDING_STEPS } from '@/hooks/use-onboarding'
import { useState } from 'react'
import { BaselineField } from '@/components/setup/baseline-field'
import { CostFields } from '@/components/setup/cost-fields'
import { GoalField } from '@/components/setup/goal-field'
import { PaceChoice } from '@/components/setup/pace-choice'
import { ReminderTime } from '@/components/setup/reminder-time'
import { dayOf, MIDNIGHT } from '@/domain/day'
import { now } from '@/lib/clock'

interface QuestionStepProps {
  step: Exclude<(typeof ONBOARDING_STEPS)[number], 'notice'>
  onboarding: Onboarding
}

export function QuestionStep({
  step,
  onboarding: {
    form: { field, texts },
    costForm,
    baseline,
    goal,
    terms,
  },
}: QuestionStepProps): ReactNode {
  const [today] = useState(() => dayOf(now(), MIDNIGHT))
  switch (step) {
    case 'baseline':
      return (
        <BaselineField
          field={field('baseline')}
          problem={baseline.problem}
          onPuffsPerUnit={costForm.field('puffs').onChangeText}
        />
      )
    case 'goal':
      return <GoalField field={field('goal')} goal={goal} baseline={terms.baseline} />
    case 'pace':
      return (
        <PaceChoice
          from={{ index: 1, budget: terms.baseline }}
          startDay={today}
          terms={terms}
          value={terms.pacePct}
          onChange={pace => field('pace').onChangeText(String(pace))}
        />
      )
    case 'cost':
      return <CostFields form={costForm} />
    case 'reminder':
      return <ReminderTime value={texts.reminder} onChange={field('reminder').onChangeText} />
  }
}
