import {
    type ConfigPlugin,
    withAndroidManifest,
    withInfoPlist,
} from 'expo/config-plugins';

const SCHEME = 'instagram';

/** Both systems deny that another app exists unless its scheme is declared. */
const withInstagramQuery: ConfigPlugin = (config) => {
    const withIos = withInfoPlist(config, (mod) => {
        const schemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
        mod.modResults.LSApplicationQueriesSchemes = [
            ...new Set([...schemes, SCHEME]),
        ];
        return mod;
    });
    return withAndroidManifest(withIos, (mod) => {
        const { queries } = mod.modResults.manifest;
        const isDeclared = queries
            .flatMap((query) => query.intent ?? [])
            .some((intent) => intent.data?.[0]?.$['android:scheme'] === SCHEME);
        if (!isDeclared) {
            const action = [
                { $: { 'android:name': 'android.intent.action.VIEW' } },
            ];
            const data = [{ $: { 'android:scheme': SCHEME } }];
            queries.push({ intent: [{ action, data }] });
        }
        return mod;
    });
};

export default withInstagramQuery;
