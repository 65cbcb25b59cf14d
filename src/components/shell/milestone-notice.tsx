import type { ReactNode } from 'react'
import Award from 'lucide-react-native/icons/award'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useMilestoneText } from '@/hooks/use-milestone-text'
import { announceNext } from '@/lib/screen-reader'
import { useFreshMilestones } from '@/stores/milestone-store'
import { NoticePill } from './notice-pill'

export function MilestoneNotice(): ReactNode {
  const { t } = useTranslation()
  const textOf = useMilestoneText()
  const milestones = useFreshMilestones(state => state.milestones)
  const [first, second] = milestones
  const text = second ? t('milestones.freshMany', { count: milestones.length }) : first && t('milestones.fresh', { title: textOf(first).title })
  useEffect(() => {
    if (text)
      announceNext(text)
  }, [text])
  return text ? <NoticePill icon={Award} text={text} /> : null
}
