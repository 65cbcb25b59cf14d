import { TextInput } from 'react-native'

/** The sheet's own input throws on blur in a browser. */
export const SheetTextInput = TextInput
/** In a browser an exit animation leaves a copy of the form in the page while it runs. */
export const SHEET_EXIT = undefined
