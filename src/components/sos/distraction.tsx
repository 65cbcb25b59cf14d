import type { ReactNode } from 'react'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { IconDisc } from '@/components/ui/icon'

export function Distraction(): ReactNode {
  const { t } = useTranslation()
  const ideas = Object.values(t('distraction', { returnObjects: true }))
  const [position, setPosition] = useState(() => Math.floor(Math.random() * ideas.length))
  return (
    <>
      <Card featured>
        <IconDisc shape={Lightbulb} tone="accent" />
        <Copy testID="distraction" type="title" aria-live="polite">
          {ideas[position % ideas.length]}
        </Copy>
      </Card>
      <Button look="secondary" label={t('sos.another')} onPress={() => setPosition(position + 1)} />
    </>
  )
}
