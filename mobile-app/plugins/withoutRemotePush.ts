import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always asks for remote push. Ours are all local. */
const withoutRemotePush: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });

export default withoutRemotePush;
