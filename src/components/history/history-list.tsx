import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { Tracker } from '@/domain/tracker'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { historyPage } from '@/domain/history'
import { COLUMN, SPACE } from '@/theme/metrics'
import { DayHeader } from './day-header'
import { EntryLine } from './entry-line'

const PAGE_ROWS = 60
// An edit keeps the scroll position by itself; anchoring would hide a row that is put back at the top.
const NO_ANCHOR = { disabled: true }

const styles = StyleSheet.create({ frame: { ...COLUMN, flex: 1 }, content: { paddingHorizontal: SPACE.lg, paddingBottom: 96 } })

export function HistoryList({ tracker, days, footer }: { tracker: Tracker, days: Day[], footer: ReactNode }): ReactNode {
  const [wanted, setWanted] = useState(PAGE_ROWS)
  const [folded, setFolded] = useState<Day[]>([])
  const rows = historyPage(tracker, days, folded, wanted)
  const toggle = (day: Day): void => setFolded(now => (now.includes(day) ? now.filter(other => other !== day) : [...now, day]))

  return (
    <View style={styles.frame}>
      <FlashList
        testID="history-list"
        data={rows}
        keyExtractor={row => (row.type === 'day' ? `${row.day}` : `${row.day}/${row.entry.id}`)}
        getItemType={row => row.type}
        renderItem={({ item }) =>
          item.type === 'day' ? <DayHeader row={item} onFold={() => toggle(item.day)} /> : <EntryLine row={item} />}
        onEndReached={() => setWanted(rows.length + PAGE_ROWS)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListFooterComponent={<>{footer}</>}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}
