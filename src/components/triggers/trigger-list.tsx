import type { ReactNode } from 'react'
import type { Trigger } from '@/domain/triggers'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { List, ListRow } from '@/components/ui/list'
import { useLimitNotice } from '@/hooks/use-limit-notice'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { announce } from '@/lib/screen-reader'
import { openSheet } from '@/stores/sheet-store'
import { changeTrigger, moveTrigger } from '@/stores/trigger-actions'
import { SPACE } from '@/theme/metrics'
import { triggerIcon } from './trigger-icon'
import { TriggerSheet } from './trigger-sheet'

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginVertical: -SPACE.sm } })

export function TriggerList({ title, triggers }: { title?: string, triggers: Trigger[] }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const sayLimit = useLimitNotice()
  return (
    <List title={title}>
      {triggers.map((trigger) => {
        const { id, archived, intention } = trigger
        const name = nameOf(id)
        return (
          <ListRow key={id} testID="my-trigger" icon={triggerIcon(id)} label={name} detail={intention ?? undefined}>
            <View style={styles.buttons}>
              <IconButton
                plain
                icon={Pencil}
                label={t(trigger.name === null ? 'myTriggers.editNote' : 'myTriggers.rename', { name })}
                onPress={() => openSheet(<TriggerSheet trigger={trigger} />)}
              />
              <IconButton
                plain
                icon={archived ? ArchiveRestore : Archive}
                label={t(archived ? 'myTriggers.restore' : 'myTriggers.archive', { name })}
                onPress={() => changeTrigger(id, { archived: !archived }) || sayLimit()}
              />
            </View>
          </ListRow>
        )
      })}
    </List>
  )
}

/** Buttons rather than dragging, so that a screen reader and a keyboard work the same way as a thumb. */
export function TriggerOrder({ triggers }: { triggers: Trigger[] }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  return (
    <List>
      {triggers.map(({ id }, place) => {
        const name = nameOf(id)
        const moveTo = (next: number) => (): void => {
          moveTrigger(id, next)
          announce(t('myTriggers.moved', { name, place: next + 1, places: triggers.length }))
        }
        return (
          <ListRow key={id} testID="my-trigger" label={name}>
            <View style={styles.buttons}>
              <IconButton plain icon={ArrowUpToLine} label={t('myTriggers.moveFirst', { name })} disabled={place === 0} onPress={moveTo(0)} />
              <IconButton plain icon={ArrowUp} label={t('myTriggers.moveUp', { name })} disabled={place === 0} onPress={moveTo(place - 1)} />
              <IconButton plain icon={ArrowDown} label={t('myTriggers.moveDown', { name })} disabled={place === triggers.length - 1} onPress={moveTo(place + 1)} />
            </View>
          </ListRow>
        )
      })}
    </List>
  )
}
