import type { ExpoConfig } from 'expo/config'
import manifest from './package.json'
import fonts from './src/config/fonts.json'
import product from './src/config/product.json'
import unusedPermissions from './src/config/unused-android-permissions.json'
import widget from './src/config/widget.json'

const LANGUAGES = ['en', 'pl', 'de', 'fr', 'ko']
const LIGHT_PAGE = '#F7F7F8'
const DARK_PAGE = '#000000'
const ACCENT = '#2563EB'

// The development variant has its own identity, so it installs beside the release and never opens its data.
const isDevelopment = process.env.APP_VARIANT === 'development'
const identity = isDevelopment
  ? { name: `${product.name} Dev`, bundleId: `${product.bundleId}.dev`, scheme: `${manifest.name}-dev` }
  : { name: product.name, bundleId: product.bundleId, scheme: manifest.name }

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: identity.bundleId,
  buildNumber: String(product.buildNumber),
  supportsTablet: true,
  icon: { light: './src/assets/icon.png', dark: './src/assets/icon-dark.png' },
  config: { usesNonExemptEncryption: false },
}

const android: ExpoConfig['android'] = {
  package: identity.bundleId,
  versionCode: product.buildNumber,
  allowBackup: false,
  // Expo's template, and the libraries behind reminders and the widget, ask for these.
  blockedPermissions: Object.values(unusedPermissions).flat(),
  adaptiveIcon: {
    foregroundImage: './src/assets/adaptive-icon.png',
    monochromeImage: './src/assets/adaptive-icon-monochrome.png',
    backgroundColor: LIGHT_PAGE,
  },
}

// The widget pickers cannot follow the app's language, so the widget's name there has no words.
const WIDGET_LABEL = '+1'

const widgetPlugins: ExpoConfig['plugins'] = [
  './plugins/without-live-activities',
  ['expo-widgets', {
    bundleIdentifier: `${identity.bundleId}.widget`,
    groupIdentifier: `group.${identity.bundleId}`,
    widgets: [{
      name: widget.name,
      displayName: WIDGET_LABEL,
      description: '',
      ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
    }],
  }],
  ['react-native-android-widget', {
    widgets: [{
      name: widget.name,
      label: WIDGET_LABEL,
      previewImage: './src/assets/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      // Android's shortest period. Nothing else wakes the widget when a day ends.
      updatePeriodMillis: 30 * 60_000,
    }],
  }],
]

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  // Built with Xcode 27, an app without the scene life cycle crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
  ['expo-font', { fonts: Object.values(fonts).map(({ file }) => `./node_modules/@expo-google-fonts/inter/${file.split('_')[1]}/${file}.ttf`) }],
  ['expo-localization', { supportedLocales: LANGUAGES }],
  [
    'expo-splash-screen',
    {
      image: './src/assets/splash-light.png',
      imageWidth: 160,
      backgroundColor: LIGHT_PAGE,
      dark: { image: './src/assets/splash-dark.png', backgroundColor: DARK_PAGE },
    },
  ],
  // Plugins edit a file in reverse order, so this one must be listed before expo-notifications and expo-widgets.
  './plugins/without-push-entitlement',
  ['expo-notifications', { icon: './src/assets/notification-icon.png', color: ACCENT }],
  ['./plugins/with-link-queries', ['tel', 'sms']],
  ...(product.widgets ? widgetPlugins : ['./plugins/without-widget-pod']),
]

const config: ExpoConfig = {
  name: identity.name,
  slug: manifest.name,
  version: manifest.version,
  scheme: identity.scheme,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios,
  android,
  web: { output: 'single', favicon: './src/assets/favicon.png' },
  plugins,
  experiments: { typedRoutes: true, reactCompiler: true },
}

export default config
