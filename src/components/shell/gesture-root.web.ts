/** In a browser only sheets use the gesture library, so it loads with the first of them. Its root is a plain view there. */
export { View as GestureRoot } from 'react-native'
