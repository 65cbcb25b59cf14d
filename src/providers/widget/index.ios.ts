import type { WidgetPress } from '@/domain/widget'
import type { Timeline, TimelineEntry } from '@/lib/widget/ios-timeline'
import { Platform } from 'react-native'
import { iosWidget } from '@/components/widget/ios-widget'
import { addDays, daysFrom } from '@/domain/day'
import { momentDuring } from '@/domain/entry-rules'
import { clock } from '@/lib/clock'
import { useStorageHealth } from '@/lib/storage/health'
import { openTimeline } from '@/lib/widget/ios-timeline'
import { beforeRollover, followClock } from '@/stores/lifecycle'
import { useTrackerStore } from '@/stores/tracker-store'
import { takePresses, untakenPresses } from '@/stores/widget-actions'
import { currentFace } from './current-face'
import { contained, followApp } from './follow-app'

/** iOS draws every entry again at each press. After the last, a day starts whenever iOS next reloads the widget. */
const DAYS_AHEAD = 14
const FIRST_IOS_WITH_BUTTONS = 17

let opened: Timeline | undefined

function timeline(): Timeline {
  return (opened ??= openTimeline(iosWidget))
}

function waitingPresses(): WidgetPress[] {
  return timeline().getTimeline().flatMap(({ props }) => props.presses)
}

/** One entry for now, and one for the start of each day ahead. */
function emptyEntries(): TimelineEntry[] {
  const { tracker } = useTrackerStore.getState()
  const here = clock()
  const dayStarts = tracker
    ? daysFrom(addDays(tracker.today, 1), DAYS_AHEAD)
        .map(day => momentDuring({ day, minute: tracker.profile.dayEnd.hour * 60 }, tracker.profile.dayEnd, here).at)
    : []
  const props = { ...currentFace(), hasButton: Number.parseInt(String(Platform.Version)) >= FIRST_IOS_WITH_BUTTONS }
  return [here.now.at, ...dayStarts].map(timestamp => ({ timestamp, props: { ...props, presses: [] } }))
}

function refresh(): void {
  followClock()
  const { phase } = useTrackerStore.getState()
  if (phase === 'onboarding')
    return timeline().updateTimeline(emptyEntries())
  // Until the presses are on disk, the widget holds their only lasting copy.
  if (phase !== 'tracking' || useStorageHealth.getState().hasUnsaved)
    return
  const entries = emptyEntries()
  // There is no lock, so the last look comes right before the write, and whatever it finds stays in the widget.
  entries[0]!.props.presses = untakenPresses(waitingPresses())
  timeline().updateTimeline(entries)
}

beforeRollover(() => void contained(() => takePresses(waitingPresses())))
followApp(refresh)
