import type { WidgetColors, WidgetFace } from '@/lib/widget/face'
import type { Colors } from '@/theme/colors'
import { createURL } from 'expo-linking'
import { widgetFigures } from '@/domain/widget'
import { i18n } from '@/lib/i18n'
import { refreshPhoneSettings } from '@/lib/region'
import { useTrackerStore } from '@/stores/tracker-store'
import { DARK, LIGHT } from '@/theme/colors'

function widgetColors({ card, fill, mark, text, soft, action, onAction, ringTo }: Colors): WidgetColors {
  return { card, fill, mark, text, soft, action, onAction, ringTo }
}

export function currentFace(): WidgetFace {
  const { tracker, records } = useTrackerStore.getState()
  const { theme, language } = records.preferences
  const t = i18n.getFixedT(language ?? refreshPhoneSettings().language)
  const figures = tracker && widgetFigures(tracker)
  const budget = figures?.budget ?? 0
  return {
    link: createURL(figures ? 'today' : ''),
    colors: { light: widgetColors(theme === 'dark' ? DARK : LIGHT), dark: widgetColors(theme === 'light' ? LIGHT : DARK) },
    texts: {
      today: t('widget.today'),
      ofBudget: t('widget.ofBudget', { budget }),
      spokenBudget: t('widget.spokenBudget', { budget }),
      add: t('widget.add'),
      start: t('widget.start'),
    },
    ...(figures && { figures }),
  }
}
