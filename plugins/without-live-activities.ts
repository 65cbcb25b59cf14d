import type { ConfigPlugin } from 'expo/config-plugins'
import { withInfoPlist } from 'expo/config-plugins'

/** expo-widgets always declares Live Activities, which puts a switch that does nothing in the phone's Settings. */
const withoutLiveActivities: ConfigPlugin = config =>
  withInfoPlist(config, (ios) => {
    delete ios.modResults.NSSupportsLiveActivities
    delete ios.modResults.NSSupportsLiveActivitiesFrequentUpdates
    return ios
  })

export default withoutLiveActivities
