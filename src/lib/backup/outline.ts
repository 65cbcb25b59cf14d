// `JSON.parse` cannot pause. So the objects inside the outermost one are cut out, to be parsed one at a time.
import type { OnProgress } from '@/lib/pacer'
import { pacer } from '@/lib/pacer'
import { demand, Refusal } from './refusal'

/** Finding braces is about this many times as quick as parsing. */
const SCAN_SPEED = 5

export interface Outline {
  /** The file's fields, with `{"piece":n}` for each object that was cut out. */
  fields: Record<string, unknown>
  pieces: string[]
}

export function parseJson(text: string, reviver?: (key: string, value: unknown) => unknown): unknown {
  try {
    return JSON.parse(text, reviver)
  }
  catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damaged')
  }
}

function refusePrototypeKeys(key: string, value: unknown): unknown {
  demand(!(key in Object.prototype), key)
  return value
}

/** The text that `value` stands for, if it stands for one. */
export function pieceAt(value: unknown, pieces: readonly string[]): string | undefined {
  return pieces[(value as { piece: number } | null)?.piece ?? -1]
}

/** A field with its objects put back. */
export function filledIn(field: unknown, pieces: readonly string[]): unknown {
  const fill = (value: unknown): unknown => {
    const piece = pieceAt(value, pieces)
    return piece === undefined ? value : parseJson(piece, refusePrototypeKeys)
  }
  return Array.isArray(field) ? field.map(fill) : fill(field)
}

/** The start and end of each object that the outermost one holds, directly or in a list. */
function* innerObjects(text: string): Generator<[number, number]> {
  const marks = /["{}]|\\./g
  let [depth, start, isInString] = [0, 0, false]
  for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
    if (mark[0] === '"')
      isInString = !isInString
    else if (!isInString && mark[0] === '{' && ++depth === 2)
      start = mark.index
    else if (!isInString && mark[0] === '}' && --depth === 1)
      yield [start, mark.index + 1]
  }
  if (depth > 0)
    throw new Refusal('cutShort')
}

/** `text` starts with a brace. */
export async function outlineOf(text: string, onProgress: OnProgress): Promise<Outline> {
  const pace = pacer(text.length / SCAN_SPEED, onProgress)
  const [between, pieces]: [string[], string[]] = [[], []]
  let position = 0
  for (const [start, end] of innerObjects(text)) {
    between.push(text.slice(position, start), `{"piece":${pieces.length}}`)
    pieces.push(text.slice(start, end))
    await pace((end - position) / SCAN_SPEED)
    position = end
  }
  return { fields: parseJson(between.join('') + text.slice(position), refusePrototypeKeys) as Outline['fields'], pieces }
}
