declare module '*.png' {
    const asset: number;
    export default asset;
}

declare module '*.wav' {
    const asset: number;
    export default asset;
}

declare module '*.ttf' {
    const asset: number;
    export default asset;
}
