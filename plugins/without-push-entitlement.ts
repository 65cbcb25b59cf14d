import type { ConfigPlugin } from 'expo/config-plugins'
import { withEntitlementsPlist } from 'expo/config-plugins'

/** expo-notifications always adds the push entitlement. Local reminders work without it. */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment']
    return entitlements
  })

export default withoutPushEntitlement
