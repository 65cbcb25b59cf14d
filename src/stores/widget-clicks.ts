// An Android click has no id and no time, and Android runs it again if the app is killed before the task ends.
// So each click is given both, and is kept until its task ends. The second run then finds the same press.
import type { WidgetPress } from '@/domain/widget'
import { array, number, object, string } from 'zod/mini'
import { now } from '@/lib/clock'
import { read, recordKey } from '@/lib/storage/records'
import { transact } from '@/lib/storage/transaction'

interface Click extends WidgetPress {
  /** The picture of the widget that was pressed. */
  drawing: string
}

const UNFINISHED = recordKey<Click[]>('unfinished-clicks', array(object({ id: string(), at: number(), offset: number(), drawing: string() })))
const running = new Set<string>()

export function startClick(drawing: string): WidgetPress {
  const unfinished = read(UNFINISHED) ?? []
  const cutShort = unfinished.find(click => click.drawing === drawing && !running.has(click.id))
  const click = cutShort ?? { ...now(), id: Math.random().toString(36).slice(2), drawing }
  if (!cutShort)
    transact(({ write }) => write(UNFINISHED, [...unfinished, click]))
  running.add(click.id)
  return click
}

export function finishClick({ id }: WidgetPress): void {
  const left = read(UNFINISHED)?.filter(click => click.id !== id) ?? []
  transact(({ write, remove }) => (left.length > 0 ? write(UNFINISHED, left) : remove(UNFINISHED)))
  running.delete(id)
}
