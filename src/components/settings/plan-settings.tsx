import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType, ReactNode } from 'react'
import type { Terms } from '@/domain/budget'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Flag from 'lucide-react-native/icons/flag'
import Gauge from 'lucide-react-native/icons/gauge'
import Target from 'lucide-react-native/icons/target'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { List, ListRow } from '@/components/ui/list'
import { useFormat } from '@/hooks/use-language'
import { useTrackerPart } from '@/hooks/use-tracker'
import { openSheet } from '@/stores/sheet-store'
import { CostSheet } from './cost-sheet'
import { BaselineSheet, GoalSheet, HoldSheet, PaceSheet } from './terms-sheets'

interface TermRow {
  term: keyof Terms
  icon: LucideIcon
  label: string
  show: (value: number) => string
  Editor: ComponentType<{ terms: Terms }>
}

export function PlanSettings(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { terms, cost, currency } = useTrackerPart(tracker => tracker.profile)
  const inForce = useTrackerPart(tracker => tracker.week.terms)
  const perDay = (budget: number): string => t('common.perDay', { budget })
  const rows: TermRow[] = [
    { term: 'baseline', icon: Flag, label: t('settings.baseline'), show: perDay, Editor: BaselineSheet },
    { term: 'goal', icon: Target, label: t('settings.goal'), show: perDay, Editor: GoalSheet },
    { term: 'pacePct', icon: Gauge, label: t('pace.label'), show: pct => t('pace.weekly', { pct }), Editor: PaceSheet },
    {
      term: 'holdEvery',
      icon: CirclePause,
      label: t('settings.hold'),
      show: count => t('settings.holdEvery', { count }),
      Editor: HoldSheet,
    },
  ]
  const costText = cost
    ? t('cost.summary', { price: format.price(cost.unitPrice, currency), puffs: cost.puffsPerUnit })
    : t('common.notSet')

  return (
    <List title={t('settings.plan')}>
      {rows.map(({ term, icon, label, show, Editor }) => (
        <ListRow
          key={term}
          icon={icon}
          label={label}
          value={show(inForce[term])}
          detail={terms[term] === inForce[term] ? undefined : t('settings.pending', { value: show(terms[term]) })}
          onPress={() => openSheet(<Editor terms={terms} />)}
        />
      ))}
      <ListRow icon={Wallet} label={t('settings.costs')} value={costText} onPress={() => openSheet(<CostSheet />)} />
    </List>
  )
}
