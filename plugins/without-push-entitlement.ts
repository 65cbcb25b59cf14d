import type { ConfigPlugin } from 'expo/config-plugins'
import { withEntitlementsPlist } from 'expo/config-plugins'

/** expo-notifications and expo-widgets always add the push entitlement. Local reminders and the widget work without it. */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment']
    return entitlements
  })

export default withoutPushEntitlement
