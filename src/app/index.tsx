import type { ReactNode } from 'react'
import { Redirect } from 'expo-router'
import { useLedgerStore } from '@/stores/ledger-store'

export default function Start(): ReactNode {
  const isTracking = useLedgerStore(state => state.phase === 'tracking')
  return <Redirect href={isTracking ? '/today' : '/welcome'} />
}
