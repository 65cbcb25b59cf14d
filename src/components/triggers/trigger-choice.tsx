import type { ReactNode } from 'react'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { useRecord } from '@/hooks/use-record'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { triggerIcon } from './trigger-icon'

/** The chosen trigger stays on offer even if it has been archived. */
export function TriggerChoice({ value, onChange }: { value: string | null, onChange: (id: string | null) => void }): ReactNode {
  const nameOf = useTriggerName()
  const triggers = useRecord('triggers').filter(({ id, archived }) => !archived || id === value)
  return (
    <Row wrap>
      {triggers.map(({ id }) => (
        <Chip
          key={id}
          testID={`trigger-${id}`}
          label={nameOf(id)}
          icon={triggerIcon(id)}
          selected={id === value}
          onPress={() => onChange(id === value ? null : id)}
        />
      ))}
    </Row>
  )
}
