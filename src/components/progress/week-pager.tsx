import type { ReactNode } from 'react'
import type { Week } from '@/domain/week'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { useFormat } from '@/hooks/use-language'

interface WeekPagerProps {
  first: Week
  last: number
  current: number
  onTurn: (pages: -1 | 1) => void
}

/** Names the weeks on show, and turns to the others if there are any. */
export function WeekPager({ first, last, current, onTurn }: WeekPagerProps): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [hasEarlier, hasLater] = [first.index > 1, last < current]
  const hasOthers = hasEarlier || hasLater
  return (
    <Row>
      {hasOthers && <IconButton icon={ChevronLeft} label={t('progress.earlierWeeks')} disabled={!hasEarlier} onPress={() => onTurn(-1)} />}
      <Column fill centered accessible aria-live="polite">
        <Copy testID="week-range" type="smallLabel" centered maxScale={1.3}>{t('progress.weekRange', { first: first.index, last })}</Copy>
        <Copy type="caption" tone="soft" centered maxScale={1.3}>{t('progress.weeksFrom', { date: format.fullDate(first.startDay) })}</Copy>
      </Column>
      {hasOthers && <IconButton icon={ChevronRight} label={t('progress.laterWeeks')} disabled={!hasLater} onPress={() => onTurn(1)} />}
    </Row>
  )
}
