import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Tag from 'lucide-react-native/icons/tag'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ReminderTime } from '@/components/setup/reminder-time'
import { Button } from '@/components/ui/button'
import { FormSheet } from '@/components/ui/form-sheet'
import { List, ListRow } from '@/components/ui/list'
import { minuteFromClockText } from '@/domain/day'
import { useAttempt } from '@/hooks/use-attempt'
import { useFormat } from '@/hooks/use-language'
import { useRecord } from '@/hooks/use-record'
import { useTrackerPart } from '@/hooks/use-tracker'
import { openPhoneSettings } from '@/lib/links'
import { DEFAULT_REMINDER_TIME, setReminder, useReminderStatus } from '@/stores/reminder-store'
import { closeSheet, openSheet } from '@/stores/sheet-store'
import { ContactSheet } from './contact-sheet'
import { DayEndRow } from './day-end'

function ReminderSheet({ saved }: { saved: string | null }): ReactNode {
  const { t } = useTranslation()
  const attempt = useAttempt()
  const first = saved ?? DEFAULT_REMINDER_TIME
  const [time, setTime] = useState(first)
  const save = (value: string | null): void => {
    void attempt(setReminder(value))
    closeSheet()
  }
  return (
    <FormSheet
      title={t('reminder.channel')}
      isDirty={time !== first}
      value={time}
      onSave={save}
      footer={saved !== null && <Button look="secondary" label={t('reminder.turnOff')} onPress={() => save(null)} />}
    >
      <ReminderTime value={time} onChange={setTime} />
    </FormSheet>
  )
}

export function SupportSettings(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const attempt = useAttempt()
  const contact = useRecord('contact')
  const time = useTrackerPart(tracker => tracker.profile.reminderTime)
  const isRefused = useReminderStatus(status => status.isRefused)
  return (
    <List title={t('settings.support')}>
      <ListRow icon={Tag} label={t('myTriggers.title')} onPress={() => router.navigate('/my-triggers')} />
      <DayEndRow />
      <ListRow
        icon={HeartHandshake}
        label={t('contact.title')}
        value={contact?.name ?? t('common.notSet')}
        onPress={() => openSheet(<ContactSheet />)}
      />
      <ListRow
        icon={Bell}
        label={t('reminder.channel')}
        value={time ? format.time(minuteFromClockText(time)) : t('reminder.off')}
        onPress={() => openSheet(<ReminderSheet saved={time} />)}
      />
      {isRefused && (
        <ListRow
          icon={BellOff}
          tone="accent"
          label={t('reminder.openSettings')}
          detail={t('reminder.refused')}
          onPress={() => attempt(openPhoneSettings())}
        />
      )}
    </List>
  )
}
