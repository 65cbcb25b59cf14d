import { useEffect, useState } from 'react'
import { watchScreenReader } from '@/lib/screen-reader'

export function useScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false)
  useEffect(() => watchScreenReader(setIsOn), [])
  return isOn
}
