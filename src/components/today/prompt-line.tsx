import type { ReactNode } from 'react'
import type { Prompt } from '@/domain/prompts'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { JourneyFigures } from '@/components/plan/journey-figures'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Touch } from '@/components/ui/touch'
import { useColors } from '@/hooks/use-theme'
import { dismissPrompt } from '@/stores/plan-actions'
import { closeSheet, openSheet } from '@/stores/sheet-store'
import { RADIUS, SPACE } from '@/theme/metrics'
import { usePromptContent } from './prompt-content'

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.card },
})

function PromptSheet({ prompt }: { prompt: Prompt }): ReactNode {
  const { t } = useTranslation()
  const { title, body, answers } = usePromptContent(prompt)
  const dismissal = { label: t('prompt.dismiss'), isAside: true, testID: undefined, run: () => dismissPrompt(prompt.kind) }
  const choose = (run: () => void): void => {
    closeSheet()
    run()
  }
  return (
    <Sheet title={title}>
      <Copy tone="soft">{body}</Copy>
      {prompt.kind === 'goal' && <JourneyFigures />}
      <Column gap="sm">
        {[...answers, dismissal].map(({ label, run, testID, isAside }) => (
          <Button key={label} testID={testID} look={isAside ? 'quiet' : 'secondary'} compact={isAside} label={label} onPress={() => choose(run)} />
        ))}
      </Column>
    </Sheet>
  )
}

/** A prompt where there is no room for its card: the title, which opens the rest. */
export function PromptLine({ prompt }: { prompt: Prompt }): ReactNode {
  const colors = useColors()
  const { title, answers } = usePromptContent(prompt)
  // This one only leads to a sheet of its own, and goes by itself at the day's end.
  const shortcut = prompt.kind === 'setUpDay' ? answers[0] : undefined
  const open = shortcut?.run ?? (() => openSheet(<PromptSheet prompt={prompt} />))
  return (
    <Touch testID={`prompt-${prompt.kind}`} style={[styles.line, { backgroundColor: colors.accentFill }]} onPress={open}>
      <Column fill>
        <Copy type="smallLabel" maxScale={1.3}>{title}</Copy>
        {shortcut && <Copy type="caption" tone="accent" maxScale={1.3}>{shortcut.label}</Copy>}
      </Column>
      <Icon shape={ChevronRight} tone="accent" size={18} />
    </Touch>
  )
}
