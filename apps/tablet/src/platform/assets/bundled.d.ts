declare module '*.ttf' {
  const file: import('./types').BundledFile;
  export default file;
}

declare module '*.wasm' {
  const file: import('./types').BundledFile;
  export default file;
}

declare module '*.jpg' {
  const file: import('./types').BundledFile;
  export default file;
}
