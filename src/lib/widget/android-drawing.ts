import type { WidgetRepresentation } from 'react-native-android-widget'
import { getWidgetInfo, requestWidgetUpdate } from 'react-native-android-widget'
import widget from '@/config/widget.json'

/** Draws every copy on the home screen, and resolves once they show. */
export async function drawWidgets(picture: () => WidgetRepresentation): Promise<void> {
  await requestWidgetUpdate({ widgetName: widget.name, renderWidget: picture })
  // Drawing gives no answer, but the library's native calls run in order.
  await getWidgetInfo(widget.name)
}
