import 'expo-router/entry'
// Android starts the widget's task with no screen, so it cannot be registered from a route.
import '@/providers/widget'
