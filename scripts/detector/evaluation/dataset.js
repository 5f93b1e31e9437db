import fs from 'node:fs'
import path from 'node:path'

import { parse } from 'csv-parse/sync'

import { isLandscape, readImage, turnBoxClockwise, turnToPortrait } from '../images'

function readBoxesByFile(datasetDirectory) {
  const coco = JSON.parse(fs.readFileSync(path.join(datasetDirectory, 'boxes.json'), 'utf8'))
  const imagesById = new Map(coco.images.map(image => [image.id, { ...image, boxes: [] }]))
  for (const annotation of coco.annotations) {
    const { width, height, boxes } = imagesById.get(annotation.image_id)
    const [x, y, w, h] = annotation.bbox
    boxes.push({ x: x / width, y: y / height, w: w / width, h: h / height })
  }
  return new Map([...imagesById.values()].map(image => [image.file_name, image.boxes]))
}

/** Lists the photos of `split`. Asian Panax species are neither positive nor negative. */
export function readPhotos(datasetDirectory, split) {
  const manifest = fs.readFileSync(path.join(datasetDirectory, 'manifest.csv'))
  const boxesByFile = readBoxesByFile(datasetDirectory)
  const photos = parse(manifest, { columns: true })
    .filter(row => row.split === split && row.category !== 'other_panax')
    .map(row => ({
      path: path.join(datasetDirectory, row.file),
      category: row.category,
      species: row.species,
      group: row.group,
      isPositive: row.category === 'ginseng',
      hasBerries: row.tags.includes('berries'),
      boxes: boxesByFile.get(row.file) ?? []
    }))
  if (!photos.some(photo => photo.isPositive) || photos.every(photo => photo.isPositive)) {
    throw new Error(`Split "${split}" of ${datasetDirectory} needs ginseng and negative photos`)
  }
  return photos
}

/** Returns the photo's pixels and labelled boxes, turned to portrait. */
export async function loadPortrait(photo) {
  const image = await readImage(photo.path)
  return {
    image: await turnToPortrait(image),
    boxes: isLandscape(image) ? photo.boxes.map(turnBoxClockwise) : photo.boxes
  }
}

export function findLargestBox(boxes) {
  const wholeImage = { x: 0, y: 0, w: 1, h: 1 }
  return boxes.toSorted((first, second) => second.w * second.h - first.w * first.h)[0] ?? wholeImage
}
