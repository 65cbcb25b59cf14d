import type { ReactNode } from 'react'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { triggerIcon } from '@/components/triggers/trigger-icon'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { IconDisc } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { activeTriggers } from '@/domain/triggers'
import { useRecord } from '@/hooks/use-record'
import { useTriggerName } from '@/hooks/use-trigger-name'

function turned<Item>(items: Item[], turn: number): Item[] {
  const start = Math.floor(turn * items.length)
  return [...items.slice(start), ...items.slice(0, start)]
}

/** The user's own lines come first, then the app's ideas. */
export function Distraction(): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const [turn] = useState(Math.random)
  const [position, setPosition] = useState(0)
  const own = activeTriggers(useRecord('triggers')).flatMap(({ id, intention }) => (intention ? { id, text: intention } : []))
  const stock = Object.values(t('distraction', { returnObjects: true })).map(text => ({ id: null, text }))
  const ideas = [...turned(own, turn), ...turned(stock, turn)]
  const { id, text } = ideas[position % ideas.length]!
  return (
    <>
      <Card featured>
        <Row gap="md">
          <IconDisc shape={id === null ? Lightbulb : triggerIcon(id)} tone="accent" />
          {id !== null && <Copy type="smallLabel" tone="soft">{t('intention.from', { name: nameOf(id) })}</Copy>}
        </Row>
        <Copy testID="distraction" type="title" aria-live="polite">
          {text}
        </Copy>
      </Card>
      <Button look="secondary" label={t('sos.another')} onPress={() => setPosition(position + 1)} />
    </>
  )
}
