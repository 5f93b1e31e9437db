// Renders the app icons and launch images of both platforms from the logo's geometry.
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'

import { lightPalette } from '../src/styles/palettes'
import { getLogoShapes } from '../src/ui/plants/logo'

const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res')
const IOS_ASSETS = path.join(__dirname, '../ios/Threeprong/Images.xcassets')
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const LAUNCH_LOGO_DP = 160

// `logoScale` (the diameter of the logo's enclosing circle) and `offsetY` are fractions of `size`.
const IMAGES = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    // Launchers may mask everything outside the central 66 dp of an adaptive icon's 108 dp.
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      logoScale: 62 / 108
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      size: LAUNCH_LOGO_DP * scale,
      logoScale: 1
    }
  ]),
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_DP * scale,
    logoScale: 1
  })),
  // The App Store rejects an icon that has an alpha channel.
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoScale: 0.88,
    offsetY: 0.04,
    background: lightPalette.header
  }
]

/** Centers on the mean vertex, since the bounding box of three prongs is off their axis. */
function computeEnclosingCircle(shapes) {
  const points = shapes.flatMap(({ d }) =>
    [...d.matchAll(/[ML](\S+) ([-\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)])
  )
  const [x, y] = [0, 1].map(axis => points.reduce((sum, p) => sum + p[axis], 0) / points.length)
  const radius = points.reduce((max, p) => Math.max(max, Math.hypot(p[0] - x, p[1] - y)), 0)
  return { x, y, radius }
}

function createSvg(shapes, { size, logoScale, offsetY = 0 }) {
  const { x, y, radius } = computeEnclosingCircle(shapes)
  const extent = radius / logoScale
  const paths = shapes.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${x - extent} ${y - extent * (1 + 2 * offsetY)} ${2 * extent} ${2 * extent}"
    stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`
}

async function generateIcons() {
  const { shapes } = getLogoShapes()
  for (const { outputPath, background, ...layout } of IMAGES) {
    const image = sharp(Buffer.from(createSvg(shapes, layout)))
    if (background) image.flatten({ background })
    await mkdir(path.dirname(outputPath), { recursive: true })
    await image.png({ compressionLevel: 9 }).toFile(outputPath)
  }
}

generateIcons()
