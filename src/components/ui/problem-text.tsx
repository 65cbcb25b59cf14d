import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { announce } from '@/lib/screen-reader'
import { Copy } from './copy'

export function ProblemText({ problem: { code, min, max } }: { problem: Problem }): ReactNode {
  const { t } = useTranslation()
  const text = t(`problem.${code}`, { min, max })
  useEffect(() => announce(text), [text])
  return (
    <Copy type="small" tone="danger" testID="problem">
      {text}
    </Copy>
  )
}
