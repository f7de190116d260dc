// Metro turns a media import into a registry number, and Vite into an address.

declare module '*.webp' {
    const asset: number | string;
    export default asset;
}

declare module '*.mp4' {
    const asset: number | string;
    export default asset;
}

declare module '*.mp3' {
    const asset: number | string;
    export default asset;
}
