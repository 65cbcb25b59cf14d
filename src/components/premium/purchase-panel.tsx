import type { ReactNode } from 'react'
import type { Offer } from '@/lib/billing/types'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Column } from '@/components/ui/layout'
import { billing } from '@/lib/billing'
import { announce } from '@/lib/screen-reader'
import { buyPremium, restorePremium } from '@/stores/premium-actions'
import { SmallPrint } from './small-print'

const SHOWN_OUTCOMES = ['unavailable', 'pending', 'nothing'] as const
type Message = (typeof SHOWN_OUTCOMES)[number]

export function PurchasePanel(): ReactNode {
  const { t } = useTranslation()
  const [offer, setOffer] = useState<Offer | null>(null)
  const [busy, setBusy] = useState<'offer' | 'buy' | 'restore' | null>('offer')
  const [message, setMessage] = useState<Message>()

  const run = async (task: 'buy' | 'restore', work: () => Promise<string>): Promise<void> => {
    setBusy(task)
    setMessage(undefined)
    const outcome = await work()
    setMessage(SHOWN_OUTCOMES.find(shown => shown === outcome))
    setBusy(null)
  }

  // The store may be back since the offer was asked for. Its payment sheet shows the price before anything is paid.
  const buy = async (): Promise<string> => {
    const found = offer ?? await billing.getOffer()
    setOffer(found)
    return found ? buyPremium() : 'unavailable'
  }

  useEffect(
    () =>
      void billing.getOffer().then((found) => {
        setOffer(found)
        setMessage(found ? undefined : 'unavailable')
        setBusy(null)
      }),
    [],
  )

  useEffect(() => message && announce(t(`paywall.${message}`)), [message, t])

  return (
    <>
      <Column gap="sm">
        {offer && (
          <Copy type="figure" centered>
            {t(`paywall.${offer.period}`, { price: offer.price })}
          </Copy>
        )}
        {message && (
          <Copy testID="store-message" type="label" centered>
            {t(`paywall.${message}`)}
          </Copy>
        )}
        <Button
          testID="buy"
          label={t('paywall.buy')}
          busy={busy === 'buy' || busy === 'offer'}
          disabled={busy !== null}
          onPress={() => run('buy', buy)}
        />
        <Button
          testID="restore"
          look="secondary"
          label={t('paywall.restore')}
          busy={busy === 'restore'}
          disabled={busy !== null}
          onPress={() => run('restore', restorePremium)}
        />
      </Column>
      <SmallPrint hasPrice={offer !== null} />
    </>
  )
}
