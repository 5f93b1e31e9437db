const sceneUrls = import.meta.glob('../../scenes/*.jpg', { eager: true, import: 'default' })

/** The URL of each rendered scene, by file name without its extension. */
export const SCENE_URLS = Object.fromEntries(
  Object.entries(sceneUrls).map(([path, url]) => [path.match(/([^/]+)\.jpg$/)[1], url])
)

export async function loadImage(url) {
  const image = Object.assign(new Image(), { src: url })
  await image.decode()
  return image
}
