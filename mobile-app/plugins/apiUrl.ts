/** A phone build with no usable address would only ever look offline. */
export function requireApiUrl({ release }: { release: boolean }) {
    const url = process.env.EXPO_PUBLIC_API_URL ?? '';
    if (!/^https?:\/\/\S+$/.test(url) || !URL.canParse(url)) {
        throw new Error(
            'Set EXPO_PUBLIC_API_URL in mobile-app/.env to the address of the API, such as http://192.168.1.20:3000.'
        );
    }
    if (release && !url.startsWith('https:')) {
        throw new Error(
            'A release build refuses plain http, so EXPO_PUBLIC_API_URL must start with https.'
        );
    }
}
