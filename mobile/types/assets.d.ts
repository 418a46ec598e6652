// Metro turns each file of the bundled towns and map into a handle for expo-asset.
declare module '@/assets/generated/*' {
  const asset: number;
  export default asset;
}
