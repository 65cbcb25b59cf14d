import type { CostForm } from './use-cost-form'
import type { TypedForm } from './use-typed-form'
import type { Terms } from '@/domain/budget'
import type { Checked } from '@/domain/checked'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FREE_HOLD_INTERVAL } from '@/domain/limits'
import { parseBaseline, parseGoal } from '@/domain/typed-input'
import { onBack } from '@/lib/host'
import { phoneCurrency } from '@/lib/region'
import { finishOnboarding } from '@/stores/lifecycle'
import { DEFAULT_REMINDER_TIME, setReminder, useReminderStatus } from '@/stores/reminder-store'
import { showToast } from '@/stores/toast-store'
import { useAttempt } from './use-attempt'
import { useCostForm } from './use-cost-form'
import { useTypedForm } from './use-typed-form'

export const ONBOARDING_STEPS = ['notice', 'baseline', 'goal', 'pace', 'cost', 'reminder'] as const

export interface Onboarding {
  position: number
  form: TypedForm<'baseline' | 'goal' | 'pace' | 'reminder'>
  costForm: CostForm
  baseline: Checked<number>
  goal: Checked<number>
  /** Complete once the goal step is passed. */
  terms: Terms
  canGoOn: boolean
  back: () => void
  next: () => void
  skip: () => void
}

export function useOnboarding(): Onboarding {
  const { t } = useTranslation()
  const attempt = useAttempt()
  const [position, setPosition] = useState(0)
  const [acceptedAt, setAcceptedAt] = useState(0)
  const [isCostSkipped, setIsCostSkipped] = useState(false)
  const [noCost] = useState(() => ({ cost: null, deviceType: 'disposable', currency: phoneCurrency() }) as const)
  const form = useTypedForm({ baseline: '', goal: '0', pace: '10', reminder: DEFAULT_REMINDER_TIME })
  const costForm = useCostForm(noCost)

  const baseline = parseBaseline(form.texts.baseline, 0)
  const goal = parseGoal(form.texts.goal, baseline.value ?? 1)
  const terms = {
    baseline: baseline.value ?? 1,
    goal: goal.value ?? 0,
    pacePct: Number(form.texts.pace),
    holdEvery: FREE_HOLD_INTERVAL,
  }
  const step = ONBOARDING_STEPS[position]!
  const answers: Partial<Record<typeof step, { value?: unknown }>> = { baseline, goal, cost: costForm }

  useEffect(() => (position > 0 ? onBack(() => setPosition(position - 1)) : undefined), [position])

  const startReminder = async (): Promise<void> => {
    await setReminder(form.texts.reminder)
    if (useReminderStatus.getState().isRefused)
      showToast({ text: t('reminder.notAllowed'), action: { label: t('tab.settings'), run: () => router.navigate('/settings') } })
  }

  const finish = (wantsReminder: boolean): void => {
    // The time is saved once the reminder is allowed.
    finishOnboarding({
      ...(isCostSkipped ? noCost : costForm.value!),
      terms,
      reminderTime: null,
      disclaimerAcceptedAt: acceptedAt,
    })
    if (wantsReminder)
      void attempt(startReminder())
  }

  const leaveStep = (isSkipped: boolean): void => {
    if (step === 'reminder')
      return finish(!isSkipped)
    if (step === 'notice')
      setAcceptedAt(Date.now())
    if (step === 'cost')
      setIsCostSkipped(isSkipped)
    setPosition(position + 1)
  }

  return {
    position,
    form,
    costForm,
    baseline,
    goal,
    terms,
    canGoOn: !answers[step] || answers[step].value !== undefined,
    back: () => setPosition(position - 1),
    next: () => leaveStep(false),
    skip: () => leaveStep(true),
  }
}
