import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import type { CounterReading, ReadingInput, ReadingMeaning, TakenReading } from '@/domain/counter'
import type { Day } from '@/domain/day'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CheckRow } from '@/components/ui/check-row'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Segments } from '@/components/ui/segments'
import { TextField } from '@/components/ui/text-field'
import { canCountFrom, likelyLastDay, looksMistyped, takeReading } from '@/domain/counter'
import { addDays, MINUTE_MS } from '@/domain/day'
import { COUNTER_READING } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useDayName } from '@/hooks/use-day-name'
import { useNow } from '@/hooks/use-now'
import { useRecord } from '@/hooks/use-record'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { offsetAt } from '@/lib/clock'
import { logReading } from '@/stores/log-actions'
import { showToast } from '@/stores/toast-store'

interface CounterSheetProps {
  onSaved?: () => void
}

const LOWER_ANSWERS = ['newDevice', 'start'] as const
const TYPING_PAUSE_MS = 700

function useDaysText(): (taken: TakenReading) => string {
  const dayName = useDayName()
  return ({ logs }) => [...new Set([logs[0]![0], logs.at(-1)![0]])].map(dayName).join(' – ')
}

function Outcome({ taken }: { taken: TakenReading }): ReactNode {
  const { t } = useTranslation()
  const daysText = useDaysText()
  const { rise, loggedSince, added, logs } = taken
  const isUnusual = useTrackerPart(tracker => looksMistyped(tracker, added, logs.length))
  return (
    <Column testID="counter-outcome" aria-live="polite" gap="xs">
      <Copy type="label">{added > 0 ? t('counter.adds', { count: added, day: daysText(taken) }) : t('counter.addsNothing')}</Copy>
      {isUnusual && <Copy type="small" tone="accent">{t('counter.unusual')}</Copy>}
      {loggedSince > 0 && <Copy type="small" tone="soft">{t('counter.less', { rise, logged: loggedSince })}</Copy>}
      {logs.length > 1 && <Copy type="small" tone="soft">{t('counter.spread', { days: logs.length })}</Copy>}
    </Column>
  )
}

interface MeaningProps {
  isLower: boolean
  value: ReadingMeaning | undefined
  onChange: (meaning: ReadingMeaning) => void
}

/** Every reading is lower than the last while its first digits are typed, so the question waits for a pause. */
function useHasPaused(reading: number | undefined): boolean {
  const [pausedAt, setPausedAt] = useState<number>()
  useEffect(() => {
    const timer = setTimeout(setPausedAt, TYPING_PAUSE_MS, reading)
    return () => clearTimeout(timer)
  }, [reading])
  return pausedAt === reading
}

/** Once answered, the question and its details make room for the outcome. */
function MeaningChoice({ isLower, value, onChange }: MeaningProps): ReactNode {
  const { t } = useTranslation()
  if (!isLower) {
    return (
      <List>
        <CheckRow label={t('counter.start')} checked={value === 'start'} onPress={() => onChange(value === 'start' ? 'rise' : 'start')} />
      </List>
    )
  }
  const isOpen = value === undefined
  return (
    <Column role="radiogroup" aria-label={t('counter.lower')} gap="sm">
      {isOpen && <Copy type="small" aria-live="polite">{t('counter.lower')}</Copy>}
      <List>
        {LOWER_ANSWERS.map(answer => (
          <CheckRow key={answer} role="radio" label={t(`counter.${answer}`)} detail={isOpen ? t(`counter.${answer}Detail`) : undefined} checked={value === answer} onPress={() => onChange(answer)} />
        ))}
      </List>
    </Column>
  )
}

function useReadingSave(onSaved?: () => void): (input: ReadingInput, taken: TakenReading) => Problem | undefined {
  const { t } = useTranslation()
  const daysText = useDaysText()
  return (input, taken) => {
    const problem = logReading(input)
    if (!problem) {
      showToast({ text: taken.added > 0 ? t('bulk.saved', { count: taken.added, day: daysText(taken) }) : t('counter.saved', { reading: input.reading }) })
      onSaved?.()
    }
    return problem
  }
}

function FirstReading({ isRestart }: { isRestart: boolean }): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const form = useTypedForm({ reading: '' })
  const { value, problem } = parseWhole(form.texts.reading, COUNTER_READING)
  const save = (reading: number): Problem | undefined => {
    showToast({ text: t('counter.saved', { reading }) })
    return logReading({ reading, meaning: 'start', through: today })
  }
  return (
    <FormSheet title={t('counter.title')} isDirty={form.isDirty} value={value} onSave={save}>
      <TextField testID="counter-input" large label={t('counter.label')} hint={t(isRestart ? 'counter.tooOld' : 'counter.first')} problem={problem} {...form.field('reading')} />
    </FormSheet>
  )
}

/** Undefined while a lower reading waits for its answer. A typo that was put right takes that answer with it. */
function meaningOf(answer: ReadingMeaning, isLower: boolean): ReadingMeaning | undefined {
  if (isLower)
    return answer === 'rise' ? undefined : answer
  return answer === 'newDevice' ? 'rise' : answer
}

function DayChoice({ last, ...choice }: { last: CounterReading, value: Day, onChange: (day: Day) => void }): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const today = useTrackerPart(tracker => tracker.today)
  return last.day < today && (
    <Column gap="sm">
      <Copy type="smallLabel" tone="soft">{t('counter.through')}</Copy>
      <Segments label={t('counter.through')} options={[addDays(today, -1), today]} nameOf={dayName} {...choice} />
    </Column>
  )
}

function NextReading({ last, onSaved }: CounterSheetProps & { last: CounterReading }): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const save = useReadingSave(onSaved)
  const tracker = useTrackerPart(whole => whole)
  const at = useNow(MINUTE_MS)
  const now = { at, offset: offsetAt(at) }
  const [through, setThrough] = useState(() => likelyLastDay(tracker, last, now))
  const [answer, setAnswer] = useState<ReadingMeaning>('rise')
  const form = useTypedForm({ reading: '' })
  const { value: reading, problem } = parseWhole(form.texts.reading, COUNTER_READING)
  const isLower = reading !== undefined && reading < last.reading
  const meaning = meaningOf(answer, isLower)
  const isAsking = useHasPaused(reading) && meaning === undefined
  const input = reading === undefined ? undefined : meaning && { reading, meaning, through }
  const { value: taken, problem: refusal } = input ? takeReading(tracker, last, input, { now, offsetAt }) : { value: undefined, problem }

  return (
    <FormSheet title={t('counter.title')} isDirty={form.isDirty} value={taken && input} onSave={value => save(value, taken!)}>
      <TextField
        testID="counter-input"
        large
        label={t('counter.label')}
        hint={t('counter.last', { reading: last.reading, day: dayName(last.day) })}
        problem={refusal}
        {...form.field('reading')}
      />
      {!isAsking && meaning !== 'start' && <DayChoice last={last} value={through} onChange={setThrough} />}
      {(isAsking || input) && <MeaningChoice isLower={isLower} value={meaning} onChange={setAnswer} />}
      {taken && <Outcome taken={taken} />}
    </FormSheet>
  )
}

export function CounterSheet({ onSaved }: CounterSheetProps): ReactNode {
  const today = useTrackerPart(tracker => tracker.today)
  const [last] = useState(useRecord('counter'))
  const isRestart = last !== null
  return canCountFrom(last, today) ? <NextReading last={last} onSaved={onSaved} /> : <FirstReading isRestart={isRestart} />
}
