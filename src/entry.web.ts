// The router reads the address as it loads.
import '@/lib/web/start-at-today'
import 'expo-router/entry'
import '@/lib/web/fonts'
