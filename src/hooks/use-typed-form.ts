import { useForm, useFormState, useWatch } from 'react-hook-form'

type Texts = Record<string, string>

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
  const { control, setValue } = useForm<Texts>({ defaultValues })
  const texts = useWatch({ control }) as Record<Name, string>
  const { isDirty } = useFormState({ control })
  const set = (name: string, text: string): void => setValue(name, text, { shouldDirty: true })
  return { texts, isDirty, field: name => ({ value: texts[name], onChangeText: text => set(name, text) }) }
}
