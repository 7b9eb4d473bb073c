/** Where scripts/map/prepare-web.js puts the map's files. MapLibre needs an absolute address. */
export const MAP_ROOT = new URL('/map/', location.href).href;

/** Loads the picture first, so that a missing one fails its layer instead of leaving the map bare. */
export async function mapImageUrl(name: string): Promise<string> {
  const image = new Image();
  image.src = `${MAP_ROOT}imagery/${name}.png`;
  await image.decode();
  return image.src;
}
