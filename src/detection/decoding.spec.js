import fc from 'fast-check'

import { decodeOutputs } from '.'
import { GRID_HEIGHT, GRID_WIDTH } from './model'

/** Every cell that `cells` does not list scores 0.01. `edges` are in cells, from the top left. */
function createOutputs(cells) {
  const values = new Float32Array(GRID_WIDTH * GRID_HEIGHT * 5).fill(Math.log(0.01 / 0.99))
  for (const { column, row, score, edges } of cells) {
    const [x, y] = [column + 0.5, row + 0.5]
    const distances = [x - edges[0], y - edges[1], edges[2] - x, edges[3] - y]
    values.set([Math.log(score / (1 - score)), ...distances], (row * GRID_WIDTH + column) * 5)
  }
  return [values.buffer]
}

function expectBox(score, [left, top, right, bottom]) {
  return {
    x: expect.closeTo(left / GRID_WIDTH),
    y: expect.closeTo(top / GRID_HEIGHT),
    w: expect.closeTo((right - left) / GRID_WIDTH),
    h: expect.closeTo((bottom - top) / GRID_HEIGHT),
    score: expect.closeTo(score)
  }
}

describe('decodeOutputs', () => {
  it('reports the best score even when no region reaches 0.5', () => {
    const outputs = createOutputs([{ column: 3, row: 4, score: 0.4, edges: [1, 2, 6, 8] }])

    expect(decodeOutputs(outputs)).toEqual({ score: expect.closeTo(0.4), boxes: [] })
  })

  it('returns separate plants as fractions of the view, best first', () => {
    const outputs = createOutputs([
      { column: 3, row: 4, score: 0.6, edges: [1, 2, 6, 8] },
      { column: 8, row: 13, score: 0.9, edges: [6, 10, 11, 16] }
    ])

    expect(decodeOutputs(outputs).boxes).toEqual([
      expectBox(0.9, [6, 10, 11, 16]),
      expectBox(0.6, [1, 2, 6, 8])
    ])
  })

  it('merges the cells of one plant into their score-weighted mean box', () => {
    const outputs = createOutputs([
      { column: 4, row: 5, score: 0.9, edges: [1, 2, 8, 9] },
      { column: 5, row: 5, score: 0.6, edges: [2, 2, 9, 9] }
    ])

    expect(decodeOutputs(outputs).boxes).toEqual([expectBox(0.9, [1.4, 2, 8.4, 9])])
  })

  it('drops a weaker box that lies inside a better one', () => {
    const outputs = createOutputs([
      { column: 6, row: 8, score: 0.9, edges: [1, 2, 11, 14] },
      { column: 3, row: 4, score: 0.8, edges: [2, 3, 5, 6] }
    ])

    expect(decodeOutputs(outputs).boxes).toEqual([expectBox(0.9, [1, 2, 11, 14])])
  })

  it('returns non-empty boxes inside the view for any output', () => {
    const cell = fc.record({
      column: fc.nat(GRID_WIDTH - 1),
      row: fc.nat(GRID_HEIGHT - 1),
      score: fc.double({ min: 0.51, max: 0.99, noNaN: true }),
      edges: fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 4, maxLength: 4 })
    })

    function checkBoxes(cells) {
      const { score, boxes } = decodeOutputs(createOutputs(cells))

      expect(boxes[0].score).toBe(score)
      for (const { x, y, w, h } of boxes) {
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0)
        expect(Math.min(w, h)).toBeGreaterThan(0)
        expect(Math.max(x + w, y + h)).toBeLessThan(1 + 1e-9)
      }
    }

    fc.assert(fc.property(fc.array(cell, { minLength: 1, maxLength: 40 }), checkBoxes), { seed: 1 })
  })

  it('rejects the output of a different model', () => {
    expect(() => decodeOutputs([new ArrayBuffer(16)])).toThrow('Model output has 4 values')
  })
})
