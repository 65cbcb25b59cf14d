import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Tile, Tiles } from '@/components/ui/figures'
import { savingsOf } from '@/domain/money'
import { useFormat } from '@/hooks/use-language'

export function SavingsCard({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const savings = savingsOf(tracker)
  const { currency } = tracker.profile
  return (
    savings && (
      <Card title={t('progress.money')}>
        <Tiles>
          <Tile testID="money-total" figure={format.money(savings.total, currency)} label={t('progress.moneyTotal')} />
        </Tiles>
        <Tiles>
          <Tile testID="money-week" figure={format.money(savings.week, currency)} label={t('progress.moneyWeek')} />
          <Tile testID="money-today" figure={format.money(savings.today, currency)} label={t('progress.moneyToday')} />
        </Tiles>
      </Card>
    )
  )
}
