import type { ReactNode } from 'react'
import type { TextStyle } from 'react-native'
import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Column } from '@/components/ui/layout'
import { Ring } from '@/components/ui/ring'
import { todayBudget } from '@/domain/tracker'
import { useTrackerPart } from '@/hooks/use-tracker'
import { textSize } from '@/theme/text-size'

interface FaceProps {
  size: number
  total: number
  budget: number
}

const ROOMY_SIZE = 190

const styles = StyleSheet.create({ face: { maxWidth: '100%' } })

function figureStyle(size: number, figure: number): TextStyle {
  const digitSize = Math.round(size * (figure < 10_000 ? 0.25 : 0.2))
  return textSize(digitSize, digitSize * 1.15, 1)
}

/** All that a tap draws at once. The rest of the ring and of the screen follows straight after. */
function Count({ size }: { size: number }): ReactNode {
  const total = useTrackerPart(tracker => tracker.todayLog.total)
  return (
    <Copy testID="today-total" type="display" maxScale={1} style={figureStyle(size, total)}>
      {total}
    </Copy>
  )
}

function CountFace({ size, total, budget }: FaceProps): ReactNode {
  const { t } = useTranslation()
  const balance = t(total > budget ? 'today.overBy' : 'today.left', { puffs: Math.abs(budget - total) })
  const isRoomy = size >= ROOMY_SIZE
  return (
    <Column accessible role="img" aria-label={`${t('today.spoken', { total, budget })}, ${balance}`} centered style={styles.face}>
      <Count size={size} />
      <Copy type={isRoomy ? 'label' : 'smallLabel'} tone="soft" maxScale={1}>
        {'/ '}
        <Copy testID="today-budget" type={isRoomy ? 'label' : 'smallLabel'} tone="soft" maxScale={1}>
          {budget}
        </Copy>
      </Copy>
      <Copy
        type={isRoomy ? 'smallLabel' : 'caption'}
        tone={total > budget ? 'soft' : 'accent'}
        centered
        maxScale={1}
        style={{ marginTop: size / 40 }}
      >
        {balance}
      </Copy>
    </Column>
  )
}

/** A total and never a streak, so that a puff takes nothing away. */
function PuffFreeFace({ size, total, budget }: FaceProps): ReactNode {
  const { t } = useTranslation()
  const count = useTrackerPart(tracker => tracker.progress.puffFreeDays)
  const label = { type: size >= ROOMY_SIZE ? 'smallLabel' : 'caption', tone: 'accent', centered: true, maxScale: 1 } as const
  const aside = { type: 'caption', tone: 'soft', maxScale: 1 } as const
  return (
    <Column accessible role="img" aria-label={`${t('today.puffFreeSpoken', { count })}. ${t('today.spoken', { total, budget })}`} centered style={styles.face}>
      <Copy testID="puff-free-days" type="display" maxScale={1} style={figureStyle(size, count)}>
        {count}
      </Copy>
      <Copy {...label}>{t('today.puffFreeDays', { count })}</Copy>
      <Copy {...label}>{t('today.inTotal')}</Copy>
      <Copy {...aside} style={{ marginTop: size / 60 }}>
        {`${t('today.countLead')} `}
        <Copy {...aside} testID="today-total">{total}</Copy>
        {' / '}
        <Copy {...aside} testID="today-budget">{budget}</Copy>
      </Copy>
    </Column>
  )
}

export function BudgetRing({ size }: { size: number }): ReactNode {
  const total = useDeferredValue(useTrackerPart(tracker => tracker.todayLog.total))
  const budget = useTrackerPart(todayBudget)
  const Face = budget === 0 && total === 0 ? PuffFreeFace : CountFace
  return (
    // A budget of 0 is met from the start, and any puff shows as the neutral second lap.
    <Ring size={size} share={budget > 0 ? total / budget : 1 + Math.min(1, total)}>
      <Face size={size} total={total} budget={budget} />
    </Ring>
  )
}
