import type { ConfigPlugin } from 'expo/config-plugins'
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins'

const withAndroidQueries: ConfigPlugin<string[]> = (config, schemes) =>
  withAndroidManifest(config, (android) => {
    const { queries } = android.modResults.manifest
    // Prebuild can run again over its own output.
    const declared = queries
      .flatMap(query => query.intent ?? [])
      .flatMap(intent => intent.data ?? [])
      .map(data => data.$['android:scheme'])
    const intent = schemes
      .filter(scheme => !declared.includes(scheme))
      .map(scheme => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }))
    queries[0] = { ...queries[0], intent: [...(queries[0]?.intent ?? []), ...intent] }
    return android
  })

const withIosQueries: ConfigPlugin<string[]> = (config, schemes) =>
  withInfoPlist(config, (ios) => {
    ios.modResults.LSApplicationQueriesSchemes = schemes
    return ios
  })

/** On iOS and Android 11+, `Linking.canOpenURL` sees only the schemes that the app declares. */
const withLinkQueries: ConfigPlugin<string[]> = (config, schemes) => withIosQueries(withAndroidQueries(config, schemes), schemes)

export default withLinkQueries
