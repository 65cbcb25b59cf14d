import Award from 'lucide-react-native/icons/award'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Settings from 'lucide-react-native/icons/settings'

/** Each tab's route, with its icon on iOS, on Android and in a browser. */
export const TABS = [
  { name: 'today', sf: 'smallcircle.filled.circle', md: 'radio_button_checked', icon: CircleDot },
  { name: 'progress', sf: 'chart.bar.fill', md: 'bar_chart', icon: ChartColumn },
  { name: 'milestones', sf: 'rosette', md: 'workspace_premium', icon: Award },
  { name: 'settings', sf: 'gearshape.fill', md: 'settings', icon: Settings },
] as const
