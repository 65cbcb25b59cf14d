export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export type Space = keyof typeof SPACE

export const RADIUS = { bar: 4, tile: 12, card: 16, sheet: 28, pill: 999 } as const
export const MIN_TARGET = 44
/** Pages stay one readable column on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const
export const CARD_SHADOW = '0 1px 2px rgba(0, 0, 0, 0.05)'
