import { TextInput } from 'react-native'

/** The sheet's own input throws on blur in a browser. */
export const SheetTextInput = TextInput
/** In a browser an exit animation leaves a copy of the form in the page while it runs. */
export const SHEET_EXIT = undefined
/** A browser scrolls the sheet's own frame towards a field that takes focus while it rises. A clipped frame cannot scroll. */
export const SHEET_FRAME = { detached: true, style: { overflow: 'clip' } }
