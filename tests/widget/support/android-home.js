// Follows react-native-android-widget's Java (RNWidgetProvider, its worker and AndroidWidgetModule) under its real JavaScript.
import widget from '@/config/widget.json'
import { nodesIn, startProcess } from './app-process'

export const android = { platform: 'android' }

const INFO = { widgetName: widget.name, widgetId: 1, width: 150, height: 150 }
const tasks = new Map()

const AndroidWidget = {
  async getWidgetInfo(name) {
    android.onCall('getWidgetInfo')
    return name === widget.name && android.isPlaced ? [INFO] : []
  },
  drawWidgetById(picture) {
    android.onCall('drawWidgetById')
    android.picture = picture
  },
}

function propsIn(colorScheme) {
  return nodesIn(android.picture[colorScheme], node => node.children).map(({ props }) => props)
}

/** WorkManager runs this until one run ends, starting the app's process if it must. */
function run(work) {
  startProcess()
  return tasks.get('RNWidgetBackgroundTask')()({ ...INFO, ...work })
}

/** The work that a press of the button enqueues. It has no time and no id. */
function click() {
  const button = propsIn('light').find(({ clickAction }) => clickAction && !clickAction.startsWith('OPEN_'))
  return button && { widgetAction: 'WIDGET_CLICK', clickAction: button.clickAction, clickActionData: JSON.stringify(button.clickActionData) }
}

Object.assign(android, {
  reactNative: {
    Platform: { OS: 'android' },
    NativeModules: { AndroidWidget },
    AppRegistry: { registerHeadlessTask: (name, provider) => tasks.set(name, provider) },
    StyleSheet: { create: styles => styles },
  },
  run,
  click,
  press: () => click() && run(click()),
  /** Android does this every half hour. */
  wake: () => run({ widgetAction: 'WIDGET_UPDATE' }),

  shown(colorScheme = 'light') {
    const props = propsIn(colorScheme)
    return {
      texts: props.flatMap(({ text }) => text ?? []),
      labels: props.flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []),
      link: props.find(({ clickAction }) => clickAction === 'OPEN_URI').clickActionData.uri,
      background: props[0].backgroundColor,
    }
  },

  reset() {
    Object.assign(android, { picture: null, isPlaced: true, onCall() {} })
  },
})
