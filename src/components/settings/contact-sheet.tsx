import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { TextField } from '@/components/ui/text-field'
import { MAX_CONTACT_NAME } from '@/domain/limits'
import { parseName, parsePhone } from '@/domain/typed-input'
import { useRecord } from '@/hooks/use-record'
import { useTypedForm } from '@/hooks/use-typed-form'
import { setContact } from '@/stores/settings-actions'
import { closeSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'

export function ContactSheet(): ReactNode {
  const { t } = useTranslation()
  const contact = useRecord('contact')
  const form = useTypedForm({ name: contact?.name ?? '', phone: contact?.phone ?? '' })
  const name = parseName(form.texts.name, MAX_CONTACT_NAME)
  const phone = parsePhone(form.texts.phone)
  const remove = (): void => {
    setContact(null)
    closeSheet()
    showToast({ text: t('contact.removed'), action: { label: t('common.undo'), run: () => setContact(contact) } })
  }
  return (
    <FormSheet
      title={t('contact.title')}
      isDirty={form.isDirty}
      value={name.problem || phone.problem ? undefined : { name: name.value, phone: phone.value }}
      onSave={setContact}
      footer={contact && <Button look="danger" label={t('contact.remove')} onPress={remove} />}
    >
      <Copy type="small" tone="soft">
        {t('contact.body')}
      </Copy>
      <TextField
        label={t('contact.name')}
        inputMode="text"
        autoCapitalize="words"
        problem={name.problem}
        {...form.field('name')}
      />
      <TextField label={t('contact.phone')} inputMode="tel" problem={phone.problem} {...form.field('phone')} />
    </FormSheet>
  )
}
