declare module "*.png" {
  /** Metro's handle on a bundled picture. */
  const asset: number;
  export default asset;
}
