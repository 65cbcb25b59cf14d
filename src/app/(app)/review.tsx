import type { ReactNode } from 'react'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { WeekReview } from '@/components/plan/week-review'
import { useTracker } from '@/hooks/use-tracker'
import { dismissPrompt } from '@/stores/plan-actions'

export default function Review(): ReactNode {
  const tracker = useTracker()
  const lastClosed = tracker.week.index - 1
  const index = Number(useLocalSearchParams().week ?? lastClosed)

  useEffect(() => {
    if (index === lastClosed)
      dismissPrompt('review')
  }, [index, lastClosed])

  const isClosedWeek = Number.isInteger(index) && index >= 1 && index <= lastClosed
  return isClosedWeek ? <WeekReview key={`${index}/${lastClosed}`} tracker={tracker} index={index} /> : <Redirect href="/plan" />
}
