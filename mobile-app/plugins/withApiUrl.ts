import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { requireApiUrl } from './apiUrl';

/** Stops a prebuild. Only the bundler knows a release: see metro.config.js. */
const withApiUrl: ConfigPlugin = (config) =>
    (['ios', 'android'] as const).reduce(
        (checked, platform) =>
            withDangerousMod(checked, [
                platform,
                (mod) => {
                    requireApiUrl({ release: false });
                    return mod;
                },
            ]),
        config
    );

export default withApiUrl;
