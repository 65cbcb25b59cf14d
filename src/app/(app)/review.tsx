import type { ReactNode } from 'react'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { WeekReview } from '@/components/plan/week-review'
import { useTracker } from '@/hooks/use-tracker'

export default function Review(): ReactNode {
  const tracker = useTracker()
  const lastClosed = tracker.week.index - 1
  const index = Number(useLocalSearchParams().week ?? lastClosed)
  const isClosedWeek = Number.isInteger(index) && index >= 1 && index <= lastClosed
  return isClosedWeek ? <WeekReview tracker={tracker} index={index} /> : <Redirect href="/plan" />
}
