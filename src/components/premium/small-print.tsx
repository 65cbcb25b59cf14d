import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { PRODUCT } from '@/config/product'
import { billing } from '@/lib/billing'
import { openPage } from '@/lib/links'

export function SmallPrint({ hasPrice }: { hasPrice: boolean }): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="lg">
      {!billing.chargesMoney && (
        <Copy type="smallLabel" tone="accent" centered>
          {t('paywall.noCharge')}
        </Copy>
      )}
      <Copy type="small" tone="soft" centered>
        {t(hasPrice ? 'paywall.termsAtPrice' : 'paywall.terms')}
      </Copy>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button role="link" look="quiet" compact label={t('paywall.privacyLink')} onPress={() => openPage(PRODUCT.privacyUrl)} />
        <Button role="link" look="quiet" compact label={t('paywall.termsLink')} onPress={() => openPage(PRODUCT.termsUrl)} />
      </Row>
    </Column>
  )
}
