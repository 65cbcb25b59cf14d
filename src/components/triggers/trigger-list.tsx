import type { ReactNode } from 'react'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { List, ListRow } from '@/components/ui/list'
import { useRecord } from '@/hooks/use-record'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { openSheet } from '@/stores/sheet-store'
import { changeTrigger } from '@/stores/trigger-actions'
import { SPACE } from '@/theme/metrics'
import { triggerIcon } from './trigger-icon'
import { TriggerNameSheet } from './trigger-name-sheet'

export function TriggerList({ archived }: { archived: boolean }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const triggers = useRecord('triggers').filter(trigger => trigger.archived === archived)
  if (triggers.length === 0)
    return null

  return (
    <List title={archived ? t('myTriggers.archived') : undefined}>
      {triggers.map((trigger) => {
        const name = nameOf(trigger.id)
        return (
          <ListRow key={trigger.id} icon={triggerIcon(trigger.id)} label={name}>
            <Row gap="xs" style={{ marginVertical: -SPACE.sm }}>
              {trigger.name !== null && (
                <IconButton
                  plain
                  icon={Pencil}
                  label={t('myTriggers.rename', { name })}
                  onPress={() => openSheet(<TriggerNameSheet trigger={trigger} />)}
                />
              )}
              <IconButton
                plain
                icon={archived ? ArchiveRestore : Archive}
                label={t(archived ? 'myTriggers.restore' : 'myTriggers.archive', { name })}
                onPress={() => changeTrigger(trigger.id, { archived: !archived })}
              />
            </Row>
          </ListRow>
        )
      })}
    </List>
  )
}
