import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { Row } from '@/components/ui/layout'
import { TextField } from '@/components/ui/text-field'
import { levelChoices, levelRange } from '@/domain/level'
import { parseWhole } from '@/domain/typed-input'
import { budgetOf } from '@/domain/week'
import { useFormat } from '@/hooks/use-language'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { chooseLevel, keepLevel } from '@/stores/plan-actions'

export function LevelSheet(): ReactNode {
  const { t } = useTranslation()
  const tracker = useTrackerPart(whole => whole)
  const format = useFormat()
  const choices = levelChoices(tracker)
  const range = levelRange(tracker, choices)
  const budget = budgetOf(tracker.week)
  const form = useTypedForm({ level: String(budget) })
  const level = parseWhole(form.texts.level, range)

  return (
    <FormSheet title={t('level.title')} isDirty={form.isDirty} value={level.value} onSave={chosen => (chosen === budget ? keepLevel() : chooseLevel(chosen))}>
      <Copy type="small" tone="soft">
        {t('level.body')}
      </Copy>
      <TextField
        testID="level-input"
        large
        label={t('level.label')}
        hint={t('level.hint', { ...range })}
        problem={level.problem}
        {...form.field('level')}
      />
      <Row wrap>
        {choices.map(choice => (
          <Chip
            key={choice.source}
            label={t(`level.${choice.source}`, { level: choice.level, index: choice.index, date: format.shortDate(choice.day ?? tracker.today) })}
            selected={choice.level === level.value}
            onPress={() => form.field('level').onChangeText(String(choice.level))}
          />
        ))}
      </Row>
    </FormSheet>
  )
}
