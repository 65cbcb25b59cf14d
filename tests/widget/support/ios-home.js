// Follows expo-widgets' Swift (WidgetObject, TimelineProvider, EntryView and AppIntent) around its real widget runtime.
import { execFileSync } from 'node:child_process'
import vm from 'node:vm'
import { phone } from '../../support/phone'
import { nodesIn } from './app-process'

export const ios = { platform: 'ios' }

const WidgetContext = vm.createContext({ phoneNow: () => Date.now(), minutesBehindUtc })
vm.runInContext(execFileSync('bun', [require.resolve('./build-ios-runtime')], { encoding: 'utf8' }), WidgetContext)
vm.runInContext('Date.now = phoneNow; Date.prototype.getTimezoneOffset = function () { return minutesBehindUtc(this.getTime()) }', WidgetContext)

function minutesBehindUtc(at) {
  const wall = new Date(at).toLocaleString('sv', { timeZone: phone.zone })
  return Math.round((at - Date.parse(`${wall.replace(' ', 'T')}Z`)) / 60_000)
}

/** UserDefaults crashes the process on anything else. */
function asPropertyList(value) {
  return JSON.parse(JSON.stringify(value, (key, part) => {
    if (part === null || part === undefined)
      throw new Error(`${key} cannot go in a property list`)
    return part
  }))
}

function evaluate(name, props, environment) {
  WidgetContext.__expoWidgetLayout = vm.runInContext(`(${ios.layout})`, WidgetContext)
  return WidgetContext[name](props, environment)
}

class Widget {
  constructor(_name, layout) {
    ios.layout = layout
  }

  getTimeline() {
    ios.onCall('getTimeline')
    const entries = asPropertyList(ios.timeline)
    ios.afterRead()
    return entries
  }

  updateTimeline(entries) {
    ios.onCall('updateTimeline')
    ios.timeline = asPropertyList(entries)
  }
}

/** The entry whose time has come, as its button remembers it. */
function draw(environment = {}) {
  const entryIndex = Math.max(0, ios.timeline.findLastIndex(({ timestamp }) => timestamp <= Date.now()))
  const { timestamp, props } = ios.timeline[entryIndex] ?? { timestamp: Date.now(), props: {} }
  const drawnIn = { colorScheme: 'light', widgetRenderingMode: 'fullColor', timestamp, ...environment }
  const nodes = nodesIn(evaluate('__expoWidgetRender', props, drawnIn), node => node.props.children)
  return { entryIndex, environment: drawnIn, nodes, target: nodes.find(({ type }) => type === 'Button')?.props.target }
}

/** The first half of a press. The function that it gives saves the whole timeline as it was read. */
function startPress({ entryIndex, environment, target } = draw()) {
  const timeline = asPropertyList(ios.timeline)
  const entry = timeline[entryIndex]
  const changed = entry && target && evaluate('__expoWidgetHandlePress', entry.props, { ...environment, target })
  return () => {
    if (changed)
      ios.timeline = asPropertyList(timeline.with(entryIndex, { ...entry, props: { ...entry.props, ...changed } }))
  }
}

Object.assign(ios, {
  reactNative: { Platform: {} },
  expo: { requireNativeModule: name => ({ ExpoWidgets: { Widget } })[name] },
  draw,
  startPress,
  press: drawn => startPress(drawn)(),
  /** The timeline turns its own pages. */
  wake() {},

  shown(colorScheme = 'light') {
    const { nodes } = draw({ colorScheme })
    const modifiers = type => nodes.flatMap(({ props }) => props.modifiers ?? []).filter(({ $type }) => $type === type)
    return {
      texts: nodes.flatMap(({ props }) => props.text ?? []),
      labels: modifiers('accessibilityLabel').map(({ label }) => label),
      link: modifiers('widgetURL')[0]?.url,
      background: modifiers('containerBackground')[0].style.color,
    }
  },

  reset() {
    Object.assign(ios, { layout: null, timeline: [], onCall() {}, afterRead() {} })
    Object.assign(ios.reactNative.Platform, { OS: 'ios', Version: '26.1' })
  },
})
