import type { ReactNode } from 'react'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Download from 'lucide-react-native/icons/download'
import Gauge from 'lucide-react-native/icons/gauge'
import { useTranslation } from 'react-i18next'
import { PurchasePanel } from '@/components/premium/purchase-panel'
import { SmallPrint } from '@/components/premium/small-print'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Feature } from '@/components/ui/feature'
import { BackHeader, Page } from '@/components/ui/page'
import { useIsPremium } from '@/hooks/use-premium'
import { goBack } from '@/lib/navigation'

const FEATURES = [
  ['insights', ChartColumn],
  ['pace', Gauge],
  ['hold', CirclePause],
  ['export', Download],
] as const

export default function Paywall(): ReactNode {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  return (
    <Page header={<BackHeader title={t('common.premium')} />}>
      <Card featured>
        <Copy type="label">{t('paywall.lead')}</Copy>
        {FEATURES.map(([name, icon]) => (
          <Feature key={name} icon={icon} title={t(`paywall.${name}`)} body={t(`paywall.${name}Body`)} />
        ))}
      </Card>
      {isPremium
        ? (
            <>
              <Copy type="label" aria-live="polite" centered>
                {t('paywall.active')}
              </Copy>
              <Button label={t('common.done')} onPress={goBack} />
              <SmallPrint hasPrice={false} />
            </>
          )
        : (
            <PurchasePanel />
          )}
    </Page>
  )
}
