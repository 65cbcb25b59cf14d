const zinc = {
  page: '#F7F7F8',
  100: '#F4F4F5',
  150: '#ECECEE',
  200: '#E4E4E7',
  400: '#A1A1AA',
  500: '#71717A',
  600: '#52525B',
  800: '#27272A',
  900: '#18181B',
  950: '#09090B',
} as const
const blue = {
  50: '#EFF6FF',
  100: '#DBEAFE',
  900: '#1C3263',
  sky: '#38BDF8',
  300: '#93C5FD',
  500: '#3B82F6',
  600: '#2563EB',
  700: '#1D4ED8',
  950: '#111D38',
} as const
const red = { 400: '#F87171', 700: '#B91C1C' } as const
const white = '#FFFFFF'
const black = '#000000'

/** Dims the page behind a sheet, in both themes. */
export const SCRIM = '#00000080'

/** The roles that screens use. Every text role keeps 4.5:1 on `page`, `card`, `fill` and `accentWash`. */
export interface Colors {
  page: string
  card: string
  fill: string
  border: string
  /** Outlines and bars that carry meaning, at 3:1 or more. */
  mark: string
  text: string
  soft: string
  inverse: string
  onInverse: string
  accent: string
  accentWash: string
  accentFill: string
  action: string
  actionPressed: string
  onAction: string
  /** For refused input and deletion only. Over budget is neutral. */
  danger: string
  ringFrom: string
  ringTo: string
}

const action = { action: blue[600], actionPressed: blue[700], onAction: white, ringFrom: blue.sky }

export const LIGHT: Colors = {
  ...action,
  page: zinc.page,
  card: white,
  fill: zinc[150],
  border: zinc[200],
  mark: zinc[500],
  text: zinc[950],
  soft: zinc[600],
  inverse: zinc[950],
  onInverse: white,
  accent: blue[700],
  accentWash: blue[50],
  accentFill: blue[100],
  danger: red[700],
  ringTo: blue[600],
}

export const DARK: Colors = {
  ...action,
  page: black,
  card: zinc[900],
  fill: zinc[800],
  border: zinc[800],
  mark: zinc[500],
  text: white,
  soft: zinc[400],
  inverse: zinc[100],
  onInverse: zinc[950],
  accent: blue[300],
  accentWash: blue[950],
  accentFill: blue[900],
  danger: red[400],
  ringTo: blue[500],
}
