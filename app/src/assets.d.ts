declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
