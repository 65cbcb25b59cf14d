import type * as Views from '@expo/ui/swift-ui'
import type * as Modifiers from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement } from 'react'
import type { Moment } from '@/domain/day'
import type { TimelineProps } from '@/lib/widget/ios-timeline'

// Babel turns the function below into a string, which the widget's own runtime evaluates with these as globals.
// It can use nothing else from outside its body.
declare const { Button, HStack, ProgressView, RoundedRectangle, Spacer, Text, VStack, ZStack }: typeof Views
declare const { accessibilityElement, accessibilityLabel, background, buttonStyle, containerBackground, font }: typeof Modifiers
declare const { foregroundStyle, frame, lineLimit, minimumScaleFactor, monospacedDigit, opacity }: typeof Modifiers
declare const { multilineTextAlignment, padding, tint, widgetURL }: typeof Modifiers

/** The props are empty while iOS draws a placeholder. */
export function iosWidget(props: Partial<TimelineProps>, environment: WidgetEnvironment): ReactElement {
  'widget'
  const { link, colors: themes, texts, figures, hasButton, presses = [] } = props
  if (!link || !themes || !texts)
    return <ZStack modifiers={[containerBackground('transparent', 'widget')]}><Spacer /></ZStack>

  const colors = themes[environment.colorScheme ?? 'light']
  // A tinted home screen drops the background, and paints all the rest in one colour.
  const isTinted = ['accented', 'vibrant'].includes(String(environment.widgetRenderingMode))
  const card = [
    padding({ all: 12 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    // iOS 16 has no container background.
    background(hasButton ? 'transparent' : colors.card),
    containerBackground(colors.card, 'widget'),
    widgetURL(link),
  ]
  const type = (size: number, weight: 'medium' | 'bold', color: string) =>
    [font({ size, weight }), foregroundStyle(color), monospacedDigit(), minimumScaleFactor(0.6)]
  if (!figures) {
    return (
      <ZStack modifiers={card}>
        <Text modifiers={[...type(16, 'medium', colors.soft), multilineTextAlignment('center')]}>{texts.start}</Text>
      </ZStack>
    )
  }

  const here = (at: number): Moment => ({ at, offset: 0 - new Date(at).getTimezoneOffset() })
  const dayOf = ({ at, offset }: Moment): number =>
    Math.max(figures.day, Math.floor((at / 60_000 + offset - figures.dayEndHour * 60) / (24 * 60)))
  // Entries are drawn ahead of their time, and the last one goes on showing after it.
  const today = dayOf(here(Math.max(environment.date.getTime(), Date.now())))
  const count = (today === figures.day ? figures.count : 0) + presses.filter(press => dayOf(press) === today).length

  const heading = (budget: number | null) => (
    <VStack
      spacing={4}
      modifiers={[
        padding({ horizontal: 4 }),
        accessibilityElement('ignore'),
        accessibilityLabel(`${texts.today} ${count}${budget === null ? '' : `, ${texts.spokenBudget}`}`),
      ]}
    >
      <HStack alignment="firstTextBaseline" spacing={4}>
        <Text modifiers={[...type(30, 'bold', colors.text), lineLimit(1)]}>{count}</Text>
        <Text modifiers={[...type(14, 'medium', colors.soft), lineLimit(1)]}>{budget === null ? texts.today : texts.ofBudget}</Text>
        <Spacer minLength={0} />
      </HStack>
      {budget !== null && (
        <ProgressView value={Math.min(1, count / Math.max(1, budget))} modifiers={[tint(count > budget ? colors.mark : colors.ringTo)]} />
      )}
    </VStack>
  )
  // What a press returns is merged into this entry's props.
  const press = (): Partial<TimelineProps> =>
    ({ presses: [...presses, { ...here(Date.now()), id: Math.random().toString(36).slice(2) }] })

  return (
    <VStack spacing={10} modifiers={card}>
      {heading(today <= figures.lastBudgetDay ? figures.budget : null)}
      {hasButton && (
        <Button target="add" onPress={press} modifiers={[buttonStyle('plain'), accessibilityLabel(texts.add)]}>
          <ZStack>
            <RoundedRectangle cornerRadius={16} modifiers={[foregroundStyle(colors.action), opacity(isTinted ? 0.25 : 1)]} />
            <Text modifiers={type(30, 'bold', colors.onAction)}>+1</Text>
          </ZStack>
        </Button>
      )}
    </VStack>
  )
}
