import type { ReactNode } from 'react'
import { useState } from 'react'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { useOfferedTriggers } from '@/hooks/use-offered-triggers'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { triggerIcon } from './trigger-icon'

/** The trigger that it opened with stays on offer even if it has been archived. */
export function TriggerChoice({ value, onChange }: { value: string | null, onChange: (id: string | null) => void }): ReactNode {
  const nameOf = useTriggerName()
  const [first] = useState(value)
  return (
    <Row wrap>
      {useOfferedTriggers(first).map(id => (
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
