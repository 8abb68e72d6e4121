/** What the 3D page draws of a stand, whether from the hall list or read whole. */
export const pageStand = (stand, categoryName) => ({
  id: stand.id,
  companyName: stand.companyName,
  gridX: stand.gridX,
  gridY: stand.gridY,
  template: stand.template,
  colorPrimary: stand.colorPrimary,
  colorSecondary: stand.colorSecondary,
  logoUrl: stand.logoUrl,
  bannerUrl: stand.bannerUrl,
  productImages:
    stand.productImages ??
    stand.products.flatMap(({imageUrl}) => imageUrl ?? []),
  categoryName,
});
