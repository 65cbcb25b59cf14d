import type { ReactNode } from 'react'
import type { Craving } from '@/domain/craving'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Phone from 'lucide-react-native/icons/phone'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ContactSheet } from '@/components/settings/contact-sheet'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { useRecord } from '@/hooks/use-record'
import { callNumber, canCall, textNumber } from '@/lib/links'
import { logPuff } from '@/stores/log-actions'
import { openSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'

interface SosActionsProps {
  record: (changes: Partial<Craving>) => void
  onDone: () => void
}

export function SosActions({ record, onDone }: SosActionsProps): ReactNode {
  const { t } = useTranslation()
  const contact = useRecord('contact')
  const [hasDialler, setHasDialler] = useState<boolean>()
  const [isOver, setIsOver] = useState(false)
  useEffect(() => void canCall().then(setHasDialler), [])

  const reach = async (open: (phone: string) => Promise<boolean>): Promise<void> => {
    if (!contact)
      return openSheet(<ContactSheet />)
    // Saved first: the phone may end this app while the other is open.
    record({ usedContact: true })
    if (!(await open(contact.phone)))
      showToast({ text: t('sos.notOpened', { phone: contact.phone }) })
  }

  const finish = (outcome: 'passed' | 'puffed'): void => {
    // The screen takes a moment to slide away, and a second tap must not log twice.
    setIsOver(true)
    showToast({ text: t(`sos.${outcome}Note`) })
    if (outcome === 'puffed')
      logPuff()
    record({ outcome })
    onDone()
  }

  return (
    <Column gap="sm">
      {hasDialler && (
        <Button
          look="secondary"
          icon={Phone}
          label={contact ? t('sos.call', { name: contact.name }) : t('sos.callNoContact')}
          onPress={() => reach(callNumber)}
        />
      )}
      <Button
        look="secondary"
        icon={MessageCircle}
        label={contact ? t('sos.text', { name: contact.name }) : t('sos.textNoContact')}
        onPress={() => reach(textNumber)}
      />
      <Button look="secondary" icon={Plus} label={t('today.logPuff')} disabled={isOver} onPress={() => finish('puffed')} />
      <Button testID="sos-passed" label={t('sos.passed')} disabled={isOver} onPress={() => finish('passed')} />
    </Column>
  )
}
