import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { FadeOut } from 'react-native-reanimated'

/** Tells the sheet to rise above the keyboard. */
export const SheetTextInput = BottomSheetTextInput
export const SHEET_EXIT = FadeOut.duration(160)
export const SHEET_FRAME = { detached: false, style: undefined }
