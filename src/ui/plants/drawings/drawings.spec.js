import { DRAWING_NAMES, getDrawing } from '.'
import { getLogoShapes } from '../logo'

// The neck close-up crops the taproot at its bottom edge.
const UNCROPPED_NAMES = DRAWING_NAMES.filter(name => name !== 'neckScars')

function parsePoints({ shapes }) {
  return shapes.flatMap(({ d }) =>
    d
      .split(/[MLZ]/)
      .filter(Boolean)
      .map(point => point.split(' ').map(Number))
  )
}

function findPointsOutsideViewBox(drawing) {
  const [, , width, height] = drawing.viewBox.split(' ').map(Number)
  // Written as a negation so that NaN counts as outside.
  return parsePoints(drawing).filter(([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= height))
}

test.each(UNCROPPED_NAMES)('%s lies inside its view box', name => {
  expect(findPointsOutsideViewBox(getDrawing(name))).toEqual([])
})

test('the logo lies inside its view box', () => {
  expect(findPointsOutsideViewBox(getLogoShapes())).toEqual([])
})

test('every shape has a fill and a stroke from the palette', () => {
  const colors = DRAWING_NAMES.flatMap(name =>
    getDrawing(name).shapes.flatMap(({ fill, stroke }) => [fill, stroke])
  )
  expect(colors.filter(color => !/^(none|#[0-9A-F]{6,8})$/.test(color))).toEqual([])
})

test('a drawing is computed once', () => {
  expect(getDrawing('ginsengLeaf')).toBe(getDrawing('ginsengLeaf'))
})

test('an unknown name throws an error that contains it', () => {
  expect(() => getDrawing('dandelion')).toThrow('dandelion')
})
