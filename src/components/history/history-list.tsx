import type { ListRenderItemInfo } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { HistoryRow, RunRow } from '@/domain/history'
import type { Tracker } from '@/domain/tracker'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { historyPage } from '@/domain/history'
import { COLUMN, SPACE } from '@/theme/metrics'
import { DayHeader, PinnedDayHeader } from './day-header'
import { EntryLine, RunLine, UntimedLine } from './day-lines'

const PAGE_SIZE = 60
// An edit keeps the scroll position by itself; anchoring would hide a row that is put back at the top.
const NO_ANCHOR = { disabled: true }

const styles = StyleSheet.create({
  // A pinned header that the next one pushes out must not slide over the page's title.
  frame: { ...COLUMN, flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: 96 },
})

function keyOf(row: HistoryRow): string {
  const id = row.type === 'entry' ? row.entry.id : row.type === 'run' ? row.run[0].id : ''
  return `${row.day}/${row.type}/${id}`
}

export function HistoryList({ tracker, days, footer }: { tracker: Tracker, days: Day[], footer: ReactNode }): ReactNode {
  const [wanted, setWanted] = useState(PAGE_SIZE)
  const [folded, setFolded] = useState<Day[]>([])
  const [openIds, setOpenIds] = useState<ReadonlySet<number>>(() => new Set())
  // The list draws a pinned copy of the first header even at rest, where it would only double it.
  const [isScrolled, setIsScrolled] = useState(false)
  const { rows, size } = historyPage(tracker, days, { folded, openIds }, wanted)
  const headers = rows.flatMap((row, position) => (row.type === 'day' ? [position] : []))

  const toggleDay = (day: Day): void => setFolded(now => (now.includes(day) ? now.filter(other => other !== day) : [...now, day]))
  const toggleRun = ({ run, isOpen }: RunRow): void => {
    const ids = new Set(openIds)
    run.forEach(({ id }) => (isOpen ? ids.delete(id) : ids.add(id)))
    setOpenIds(ids)
  }

  const renderRow = ({ item, target }: ListRenderItemInfo<HistoryRow>): ReactElement | null => {
    if (target === 'StickyHeader')
      return isScrolled && item.type === 'day' ? <PinnedDayHeader row={item} /> : null
    switch (item.type) {
      case 'day': return <DayHeader row={item} onFold={() => toggleDay(item.day)} />
      case 'run': return <RunLine row={item} onToggle={() => toggleRun(item)} />
      case 'untimed': return <UntimedLine row={item} />
      case 'entry': return <EntryLine row={item} />
    }
  }

  return (
    <View style={styles.frame}>
      <FlashList
        testID="history-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={row => row.type}
        renderItem={renderRow}
        stickyHeaderIndices={headers}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onEndReached={() => setWanted(size + PAGE_SIZE)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListFooterComponent={<>{footer}</>}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}
