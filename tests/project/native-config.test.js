import { Buffer } from 'node:buffer'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'
import { PRODUCT } from '@/config/product'
import widget from '@/config/widget.json'

const ROOT = path.resolve(__dirname, '../..')
const INPUTS = ['package.json', 'app.config.ts', 'react-native.config.js', 'plugins', 'modules', 'src/config', 'src/assets']
const LANGUAGES = ['en', 'pl', 'de', 'fr', 'ko']
const APP_TARGET = 'ios/!(ExpoWidgetsTarget)'
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget'

let copy
let manifest
let info

function run(tool, args, variant = '') {
  return execFileSync(process.execPath, [require.resolve(tool), ...args.split(' ')], {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, APP_VARIANT: variant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}

function read(pattern) {
  const [file] = fs.globSync(pattern, { cwd: copy })
  return fs.readFileSync(path.join(copy, file), 'utf8')
}

function permissions({ removed }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
}

function linkedBillingModule(platform) {
  const { modules } = JSON.parse(run('expo/bin/autolinking', `resolve --json --platform ${platform}`))
  return modules.find(module => module.packageName === 'store-billing')
}

function linkedPackages(platform) {
  const { modules } = JSON.parse(run('expo/bin/autolinking', `resolve --json --platform ${platform}`))
  const { dependencies } = JSON.parse(run('expo/bin/autolinking', `react-native-config --json --platform ${platform}`))
  return [...modules.map(module => module.packageName), ...Object.keys(dependencies)]
}

function fontFamiliesOn(OS) {
  jest.resetModules()
  jest.doMock('react-native', () => ({ Platform: { OS } }))
  const { fontFor } = require('@/theme/type')
  jest.dontMock('react-native')
  return [400, 500, 700].map(weight => fontFor(weight, 'en').fontFamily)
}

async function generate({ widgets }) {
  fs.writeFileSync(path.join(copy, 'src/config/product.json'), JSON.stringify({ ...PRODUCT, widgets }))
  run('expo/bin/cli', 'prebuild --no-install')
  // A second run over the first one's output shows that the plugins add nothing twice.
  run('expo/bin/cli', 'prebuild --no-install --no-clean')

  const manifestPath = path.join(copy, 'android/app/src/main/AndroidManifest.xml')
  manifest = (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest
  info = plist.parse(read(`${APP_TARGET}/Info.plist`))
}

beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'native-config-'))
  for (const input of INPUTS) fs.cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true })
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction')
  return generate({ widgets: true })
})

afterAll(() => fs.rmSync(copy, { recursive: true }))

describe('the Android project', () => {
  it('asks for no permission beyond the network and haptics', () => {
    expect(permissions({ removed: false }).sort()).toEqual(['INTERNET', 'VIBRATE'])
  })

  it('strips what libraries would add, except what reminders and billing need', () => {
    const removed = permissions({ removed: true })
    expect(removed).toEqual(
      expect.arrayContaining([
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'FOREGROUND_SERVICE',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    )
    expect(removed.join()).not.toMatch(/POST_NOTIFICATIONS|RECEIVE_BOOT_COMPLETED|BILLING/)
  })

  it('has cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false')
  })

  it('can see the dialler, the messaging app and the browser', () => {
    const queries = manifest.queries
      .flatMap(query => query.intent)
      .map(({ action, data }) => `${action[0].$['android:name']} ${data[0].$['android:scheme']}`)
    expect(queries).toEqual(['https', 'tel', 'sms'].map(scheme => `android.intent.action.VIEW ${scheme}`))
  })

  it('declares the five languages', () => {
    expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config')
    expect(read('android/app/src/main/res/xml/locales_config.xml').match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES)
  })

  it('has the release id, a themed icon, a notification icon and a dark splash screen', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${PRODUCT.bundleId}'`)
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome')
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('@drawable/notification_icon')
    expect(read('android/app/src/main/res/values-night/colors.xml')).toContain('"splashscreen_background">#000000')
  })

  it('has one widget, which other apps cannot press, and which wakes every half hour', () => {
    expect(manifest.application[0].receiver.map(({ $ }) => [$['android:name'], $['android:exported']])).toEqual([[`.widget.${widget.name}`, 'false']])
    expect(read('android/app/src/main/res/xml/widgetprovider_*.xml')).toContain('updatePeriodMillis="1800000"')
    expect(linkedPackages('android').filter(name => name.includes('widget'))).toEqual(['react-native-android-widget'])
  })

  it('holds each font under the name that the theme asks for', () => {
    const files = fs.readdirSync(path.join(copy, 'android/app/src/main/assets/fonts'))
    expect(files.sort()).toEqual(fontFamiliesOn('android').map(family => `${family}.ttf`))
  })

  it('links the billing module', () => {
    const [{ classifier }] = linkedBillingModule('android').projects[0].modules
    expect(read(`modules/store-billing/android/src/main/java/${classifier.replaceAll('.', '/')}.kt`)).toContain(
      'Name("StoreBilling")',
    )
  })
})

describe('the iOS project', () => {
  it('holds each font under the name that the theme asks for', () => {
    const project = read('ios/*.xcodeproj/project.pbxproj')
    expect(info.UIAppFonts.filter(file => project.includes(`${file} in Resources`))).toHaveLength(3)
    fontFamiliesOn('ios').forEach((family, position) => {
      const [file] = fs.globSync(`node_modules/@expo-google-fonts/inter/*/${info.UIAppFonts[position]}`, { cwd: ROOT })
      // A font's name table holds its PostScript name as UTF-16, high byte first.
      expect(fs.readFileSync(path.join(ROOT, file)).includes(Buffer.from(family, 'utf16le').swap16())).toBe(true)
    })
  })

  it('uses the scene life cycle', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate')
    expect(read('ios/*/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider')
  })

  it('has no entitlement but the widget’s App Group, no background mode and no Live Activities', () => {
    for (const target of [APP_TARGET, WIDGET_TARGET])
      expect(plist.parse(read(`${target}/*.entitlements`))).toEqual({ 'com.apple.security.application-groups': [`group.${PRODUCT.bundleId}`] })
    expect(info.UIBackgroundModes).toBeUndefined()
    expect(info.NSSupportsLiveActivities).toBeUndefined()
  })

  it('lacks the keys that would move the store into the App Group', () => {
    expect(Object.keys(info).filter(key => key.startsWith('AppGroup'))).toEqual([])
  })

  it('has one small widget, in one extension', () => {
    expect(read(`${WIDGET_TARGET}/${widget.name}.swift`)).toContain('.supportedFamilies([.systemSmall])')
    expect(read('ios/*.xcodeproj/project.pbxproj').match(/product-type.app-extension/g)).toHaveLength(1)
    expect(read('ios/*.xcodeproj/project.pbxproj')).toContain(`"${PRODUCT.bundleId}.widget"`)
    expect(read('ios/Podfile')).toMatch(/use_expo_modules!$/m)
  })

  it('asks for no protected resource in a release', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual(['NSLocalNetworkUsageDescription'])
    expect(read('ios/*.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys for Release')
  })

  it('keeps its documents out of the Files app', () => {
    expect(info.UIFileSharingEnabled).toBeFalsy()
  })

  it('can see the dialler and the messaging app', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(['tel', 'sms'])
  })

  it('declares the five languages and follows the system theme', () => {
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES)
    expect(info.UIUserInterfaceStyle).toBe('Automatic')
  })

  it('links the billing module', () => {
    const [module] = linkedBillingModule('apple').modules
    expect(read(`modules/store-billing/ios/${module.class}.swift`)).toContain('Name("StoreBilling")')
  })
})

it('gives the development variant an identity of its own', () => {
  const config = JSON.parse(run('expo/bin/cli', 'config --json', 'development'))
  expect(config.ios.bundleIdentifier).toBe(`${PRODUCT.bundleId}.dev`)
  expect(config.android.package).toBe(`${PRODUCT.bundleId}.dev`)
  expect(config.plugins.find(([name]) => name === 'expo-widgets')[1].groupIdentifier).toBe(`group.${PRODUCT.bundleId}.dev`)
  expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).not.toContain(config.scheme)
})

describe('with widgets switched off', () => {
  beforeAll(() => generate({ widgets: false }))

  it('leaves the widget and its library out of the Android project', () => {
    expect(JSON.stringify(manifest)).not.toMatch(/widget/i)
    expect(fs.globSync(`android/**/*${widget.name}*`, { cwd: copy })).toEqual([])
    expect(linkedPackages('android').filter(name => name.includes('widget'))).toEqual([])
    expect(permissions({ removed: false }).sort()).toEqual(['INTERNET', 'VIBRATE'])
  })

  it('leaves the extension, its pod and every entitlement out of the iOS project', () => {
    expect(read('ios/*.xcodeproj/project.pbxproj') + JSON.stringify(info)).not.toMatch(/widget/i)
    expect(read('ios/Podfile').match(/.*widget.*/gi)).toEqual([`  use_expo_modules!(exclude: ['expo-widgets'])`])
    expect(plist.parse(read('ios/*/*.entitlements'))).toEqual({})
  })

  it('leaves the widget’s code out of the bundle', () => {
    const resolveWidget = (widgets) => {
      jest.resetModules()
      jest.doMock('expo/metro-config', () => ({ getDefaultConfig: () => ({ resolver: {}, transformer: {} }) }))
      jest.doMock('../../src/config/product.json', () => ({ widgets }))
      const [, name] = /'(.*widget.*)'/.exec(fs.readFileSync(path.join(ROOT, 'src/entry.ts'), 'utf8'))
      const context = { originModulePath: 'src/entry.ts', resolveRequest: () => ({ type: 'sourceFile' }) }
      return require('../../metro.config').resolver.resolveRequest(context, name, 'ios').type
    }
    expect([true, false].map(resolveWidget)).toEqual(['sourceFile', 'empty'])
  })
})
