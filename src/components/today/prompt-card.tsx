import type { ReactNode } from 'react'
import type { Prompt } from '@/domain/prompts'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { JourneyFigures } from '@/components/plan/journey-figures'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { dismissPrompt } from '@/stores/plan-actions'
import { SPACE } from '@/theme/metrics'
import { usePromptContent } from './prompt-content'

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.sm },
  top: { alignItems: 'flex-start', marginRight: -SPACE.md },
  dismiss: { marginVertical: -SPACE.sm },
  answers: { rowGap: SPACE.xs },
  aside: { paddingHorizontal: SPACE.sm, marginBottom: -SPACE.xs },
})

export function PromptCard({ prompt }: { prompt: Prompt }): ReactNode {
  const { t } = useTranslation()
  const { title, body, answers } = usePromptContent(prompt)
  const { kind } = prompt
  return (
    <Card testID={`prompt-${kind}`} featured={kind === 'goal'} style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <Column fill>
          <Copy type="smallLabel">{title}</Copy>
          <Copy type="small" tone="soft">{body}</Copy>
        </Column>
        <Column style={styles.dismiss}>
          <IconButton plain icon={X} label={t('prompt.dismiss')} onPress={() => dismissPrompt(kind)} />
        </Column>
      </Row>
      {kind === 'goal' && <JourneyFigures />}
      {answers.length > 0 && (
        <Row wrap style={styles.answers}>
          {answers.map(({ label, run, testID, isAside }) => (
            <Button key={label} testID={testID} look={isAside ? 'quiet' : 'secondary'} compact label={label} style={isAside && styles.aside} onPress={run} />
          ))}
        </Row>
      )}
    </Card>
  )
}
