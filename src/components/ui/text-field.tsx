import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import type { Problem } from '@/domain/checked'
import { use, useEffect, useRef, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useLanguage } from '@/hooks/use-language'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'
import { textSize } from '@/theme/text-size'
import { fontFor, TYPE } from '@/theme/type'
import { Copy } from './copy'
import { ReportFaultContext } from './field-faults'
import { FollowFieldContext } from './field-scroll'
import { InSheetContext } from './in-sheet'
import { ProblemText } from './problem-text'
import { SheetTextInput } from './sheet-parts'

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string
  problem: Problem | undefined
  hint?: string
  /** The one figure that a step or sheet asks for. */
  large?: boolean
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    minHeight: 52,
    width: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
})

/** Takes digits unless `inputMode` says otherwise. An empty field is not yet a mistake, so it shows no message. */
export function TextField({ label, problem, hint, large, inputMode = 'numeric', ...props }: TextFieldProps): ReactNode {
  const colors = useColors()
  const language = useLanguage()
  const Input = use(InSheetContext) ? SheetTextInput : TextInput
  const { size, line, weight, maxScale } = TYPE[large ? 'display' : 'label']
  // A suggested figure is there to be typed over.
  const [isPrefilled] = useState(Boolean(props.value))
  const shown = problem?.code === 'empty' ? undefined : problem
  const look = { color: colors.text, backgroundColor: colors.card, borderColor: shown ? colors.danger : colors.mark }

  const reportFault = use(ReportFaultContext)
  const code = problem?.code
  useEffect(() => code && reportFault?.({ label, isEmpty: code === 'empty' }), [code, label, reportFault])

  const follow = use(FollowFieldContext)
  const frameRef = useRef<View>(null)

  return (
    <View ref={frameRef} style={styles.field}>
      <Copy type="smallLabel" tone="soft">
        {label}
      </Copy>
      <Input
        aria-label={label}
        aria-invalid={shown !== undefined}
        inputMode={inputMode}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus={isPrefilled && inputMode === 'numeric'}
        maxFontSizeMultiplier={maxScale}
        style={[styles.input, { fontSize: textSize(size, line, maxScale).fontSize }, fontFor(weight, language), look]}
        onFocus={() => follow(frameRef.current)}
        onBlur={() => follow(null)}
        {...props}
      />
      {shown
        ? (
            <ProblemText problem={shown} />
          )
        : (
            hint !== undefined && (
              <Copy type="small" tone="soft">
                {hint}
              </Copy>
            )
          )}
    </View>
  )
}
