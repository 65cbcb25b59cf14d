import type { Tracker } from '@/domain/tracker'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useTrackerStore } from '@/stores/tracker-store'

/** One part of the tracker. Only for screens behind the onboarding guard. */
export function useTrackerPart<Part>(select: (tracker: Tracker) => Part): Part {
  return useTrackerStore(state => select(state.tracker!))
}

function ignoreChanges(): () => void {
  return () => {}
}

/** The whole tracker, which changes with every tap. A screen that is out of sight catches up when it is shown. */
export function useTracker(): Tracker {
  return useSyncExternalStore(useIsFocused() ? useTrackerStore.subscribe : ignoreChanges, () => useTrackerStore.getState().tracker!)
}
