import type { ReactNode } from 'react'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Download from 'lucide-react-native/icons/download'
import Gauge from 'lucide-react-native/icons/gauge'
import { useTranslation } from 'react-i18next'
import { PurchasePanel } from '@/components/premium/purchase-panel'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Feature } from '@/components/ui/feature'
import { Row } from '@/components/ui/layout'
import { BackHeader, Page } from '@/components/ui/page'
import { PRODUCT } from '@/config/product'
import { useIsPremium } from '@/hooks/use-premium'
import { billing } from '@/lib/billing'
import { openPage } from '@/lib/links'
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
            </>
          )
        : (
            <PurchasePanel />
          )}
      {!billing.chargesMoney && (
        <Copy type="smallLabel" tone="accent" centered>
          {t('paywall.noCharge')}
        </Copy>
      )}
      <Copy type="small" tone="soft" centered>
        {t('paywall.terms')}
      </Copy>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button role="link" look="quiet" compact label={t('paywall.privacyLink')} onPress={() => openPage(PRODUCT.privacyUrl)} />
        <Button role="link" look="quiet" compact label={t('paywall.termsLink')} onPress={() => openPage(PRODUCT.termsUrl)} />
      </Row>
    </Page>
  )
}
