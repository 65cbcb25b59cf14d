import type { ReactNode } from 'react'
import type { Award as Earning, Milestone } from '@/domain/milestones'
import Award from 'lucide-react-native/icons/award'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { IconDisc } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { useFormat } from '@/hooks/use-language'
import { useMilestoneText } from '@/hooks/use-milestone-text'
import { SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '45%', padding: SPACE.md, gap: SPACE.sm } })

export function MilestoneTile({ milestone, award }: { milestone: Milestone, award: Earning | undefined }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { title, condition } = useMilestoneText()(milestone, award?.currency)
  const isEarned = award !== undefined
  const detail = isEarned ? t('milestones.earnedOn', { date: format.fullDate(award.day) }) : condition
  return (
    <Card
      testID="milestone"
      accessible
      role="img"
      aria-label={[title, ...(isEarned ? [] : [t('milestones.locked')]), detail].join('. ')}
      featured={isEarned}
      style={styles.tile}
    >
      <IconDisc shape={isEarned ? Award : Lock} tone={isEarned ? 'accent' : 'soft'} size={36} />
      <Column gap="xs">
        <Copy type="smallLabel" maxScale={1.3}>
          {title}
        </Copy>
        <Copy type="caption" tone={isEarned ? 'accent' : 'soft'} maxScale={1.5}>
          {detail}
        </Copy>
      </Column>
    </Card>
  )
}
