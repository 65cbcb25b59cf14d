import type { LucideIcon } from 'lucide-react-native'
import type { BuiltInTrigger } from '@/domain/triggers'
import Coffee from 'lucide-react-native/icons/coffee'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Tag from 'lucide-react-native/icons/tag'
import Users from 'lucide-react-native/icons/users'
import Utensils from 'lucide-react-native/icons/utensils'
import Zap from 'lucide-react-native/icons/zap'
import { isBuiltIn } from '@/domain/triggers'

const ICONS: Record<BuiltInTrigger, LucideIcon> = {
  stress: Zap,
  boredom: Hourglass,
  coffee: Coffee,
  meal: Utensils,
  social: Users,
  other: Ellipsis,
}

export function triggerIcon(id: string): LucideIcon {
  return isBuiltIn(id) ? ICONS[id] : Tag
}
