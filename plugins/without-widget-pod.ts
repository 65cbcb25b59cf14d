import type { ConfigPlugin } from 'expo/config-plugins'
import { withPodfile } from 'expo/config-plugins'

/** Autolinking takes every installed module, with or without its plugin. */
const withoutWidgetPod: ConfigPlugin = config =>
  withPodfile(config, (podfile) => {
    podfile.modResults.contents = podfile.modResults.contents.replace(/use_expo_modules!$/m, `$&(exclude: ['expo-widgets'])`)
    return podfile
  })

export default withoutWidgetPod
