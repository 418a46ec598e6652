// Metro turns each of these files into a handle for expo-asset.
declare module '*.txt' {
  const asset: number;
  export default asset;
}
