import { TextInput } from 'react-native'

/** The sheet's own input throws on blur in a browser. */
export const SheetTextInput = TextInput
/** In a browser an exit animation leaves a copy of the form in the page while it runs. */
export const SHEET_EXIT = undefined
/** With plain `hidden`, a browser scrolls the frame towards a field that takes focus while the sheet rises. */
export const SHEET_CLIP = { overflow: 'clip' }
