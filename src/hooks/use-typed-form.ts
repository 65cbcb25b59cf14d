import { useState } from 'react'
import { shallow } from 'zustand/shallow'

export interface FieldBinding {
  value: string
  onChangeText: (text: string) => void
}

export interface TypedForm<Name extends string> {
  texts: Record<Name, string>
  isDirty: boolean
  field: (name: Name) => FieldBinding
}

/** Holds fields exactly as typed. The parsers in `domain/typed-input` say what they mean, or why not. */
export function useTypedForm<Name extends string>(defaultValues: Record<Name, string>): TypedForm<Name> {
  const [first] = useState(defaultValues)
  const [texts, setTexts] = useState(first)
  return {
    texts,
    isDirty: !shallow(first, texts),
    field: name => ({ value: texts[name], onChangeText: text => setTexts(current => ({ ...current, [name]: text })) }),
  }
}
