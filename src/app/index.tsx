import type { ReactNode } from 'react'
import { Redirect } from 'expo-router'
import { useTrackerStore } from '@/stores/tracker-store'

export default function Start(): ReactNode {
  const isTracking = useTrackerStore(state => state.phase === 'tracking')
  return <Redirect href={isTracking ? '/today' : '/welcome'} />
}
