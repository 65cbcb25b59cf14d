// The library calls these functions outside React, where React Compiler's hooks would throw.
'use no memo'

import type { ReactElement } from 'react'
import type { FlexWidgetStyle, HexColor, WidgetRepresentation } from 'react-native-android-widget'
import type { WidgetFigures } from '@/domain/widget'
import type { WidgetColors, WidgetFace } from '@/lib/widget/face'
import { FlexWidget, TextWidget } from 'react-native-android-widget'
import { RADIUS, SPACE } from '@/theme/metrics'
import { TYPE } from '@/theme/type'

type HexColors = Record<keyof WidgetColors, HexColor>

const BAR_HEIGHT = 4
/** The library's weights are whole numbers. */
const BAR_STEPS = 100
const CENTRED: FlexWidgetStyle = { width: 'match_parent', alignItems: 'center', justifyContent: 'center' }

/** The widget cannot grow, so its text keeps its size. */
function line(text: string, type: 'display' | 'smallLabel', color: HexColor): ReactElement {
  const { size, weight } = TYPE[type]
  return <TextWidget text={text} maxLines={1} allowFontScaling={false} style={{ color, fontSize: size, fontWeight: `${weight}` }} />
}

function bar({ count, budget }: WidgetFigures, colors: HexColors): ReactElement {
  const filled = Math.min(BAR_STEPS, Math.ceil(BAR_STEPS * count / Math.max(1, budget)))
  const shape = { height: BAR_HEIGHT, borderRadius: RADIUS.bar }
  return (
    <FlexWidget style={{ ...shape, width: 'match_parent', flexDirection: 'row', backgroundColor: colors.fill }}>
      <FlexWidget style={{ ...shape, width: 0, flex: filled, backgroundColor: count > budget ? colors.mark : colors.ringTo }} />
      <FlexWidget style={{ ...shape, width: 0, flex: BAR_STEPS - filled }} />
    </FlexWidget>
  )
}

function card({ link, texts, figures }: WidgetFace, colors: HexColors, drawing: string): ReactElement {
  const opensApp = { clickAction: 'OPEN_URI', clickActionData: { uri: link } }
  const style = { ...CENTRED, height: 'match_parent', padding: SPACE.sm, borderRadius: RADIUS.card + SPACE.sm, backgroundColor: colors.card } as const
  if (!figures) {
    return (
      <FlexWidget {...opensApp} accessibilityLabel={texts.start} style={style}>
        <TextWidget text={texts.start} style={{ color: colors.soft, fontSize: TYPE.label.size, fontWeight: '500', textAlign: 'center' }} />
      </FlexWidget>
    )
  }
  return (
    <FlexWidget style={style}>
      <FlexWidget
        {...opensApp}
        accessibilityLabel={`${texts.today} ${figures.count}, ${texts.spokenBudget}`}
        style={{ width: 'match_parent', paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm }}
      >
        <FlexWidget style={{ flexDirection: 'row', flexGap: SPACE.xs }}>
          {line(String(figures.count), 'display', colors.text)}
          {line(texts.ofBudget, 'smallLabel', colors.soft)}
        </FlexWidget>
        {bar(figures, colors)}
      </FlexWidget>
      {/* Last, because the library cancels a click area when it registers another within the same millisecond. */}
      <FlexWidget
        clickAction="ADD"
        clickActionData={{ drawing }}
        accessibilityLabel={texts.add}
        style={{ ...CENTRED, height: 0, flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.action }}
      >
        {line('+1', 'display', colors.onAction)}
      </FlexWidget>
    </FlexWidget>
  )
}

/** A press of the button comes back with `drawing`, and with nothing else that tells it from another. */
export function androidWidget(face: WidgetFace, drawing: string): WidgetRepresentation {
  return { light: card(face, face.colors.light as HexColors, drawing), dark: card(face, face.colors.dark as HexColors, drawing) }
}
