import { AppState } from 'react-native'
import { registerWidgetTaskHandler } from 'react-native-android-widget'
import { androidWidget } from '@/components/widget/android-widget'
import { refreshZone } from '@/lib/clock'
import { drawWidgets } from '@/lib/widget/android-drawing'
import { followClock, loadStore } from '@/stores/lifecycle'
import { useTrackerStore } from '@/stores/tracker-store'
import { takePresses } from '@/stores/widget-actions'
import { finishClick, startClick } from '@/stores/widget-clicks'
import { holdMilestones, releaseMilestones } from '@/stores/widget-milestones'
import { currentFace } from './current-face'
import { contained, followApp } from './follow-app'

const redraw = followApp(() => {
  followClock()
  if (AppState.currentState === 'active')
    releaseMilestones()
  else holdMilestones()
  return drawWidgets(() => androidWidget(currentFace(), String(Date.now())))
})

async function takeClick(drawing: string): Promise<void> {
  refreshZone()
  const press = startClick(drawing)
  takePresses([press])
  await redraw()
  finishClick(press)
}

// The task runs in the app's own runtime, with or without a screen.
registerWidgetTaskHandler(({ widgetAction, clickActionData }) => contained(() => {
  if (useTrackerStore.getState().phase === 'starting')
    loadStore()
  const isPress = widgetAction === 'WIDGET_CLICK' && useTrackerStore.getState().phase === 'tracking'
  return isPress ? takeClick(String(clickActionData?.drawing)) : redraw()
}))
