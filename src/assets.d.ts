// Metro resolves an imported asset to its module id.
declare module "*.db" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.ttf" {
  const moduleId: number;
  export default moduleId;
}
