// The colors of the plants themselves. They are the same in both themes: each mid-tone fill stands
// out on a dark surface, and its darker outline on a light one.

const GREEN_SHADE = '#0F3D1A24'

const createBladeColors = (fill, outline = '#2B5A2C', vein = '#D3E9B4') => ({
  fill,
  outline,
  vein,
  shade: GREEN_SHADE
})

export const STALKS = {
  green: { fill: '#9CBD68', outline: '#41652C' },
  reddish: { fill: '#B9785A', outline: '#6B3A27' },
  crimson: { fill: '#C9524B', outline: '#742420' },
  woody: { fill: '#97785A', outline: '#4E3A27' },
  straw: { fill: '#C6B064', outline: '#76622A' },
  withered: { fill: '#A98C62', outline: '#5F4A2C' }
}

export const FOLIAGE = {
  ginseng: { blade: createBladeColors('#69AC55'), stalk: STALKS.green },
  spring: { blade: createBladeColors('#96C760', '#446F2A'), stalk: STALKS.green },
  fading: { blade: createBladeColors('#9FB550', '#566725', '#E6EDB4'), stalk: STALKS.green },
  autumn: {
    blade: { fill: '#D6BE45', outline: '#7C6719', vein: '#F3E9B0', shade: '#7A4E0A24' },
    stalk: STALKS.straw
  },
  deep: { blade: createBladeColors('#579C52', '#234F29'), stalk: STALKS.green },
  deepOnRed: { blade: createBladeColors('#5DA052', '#234F29'), stalk: STALKS.reddish },
  light: { blade: createBladeColors('#7AB557', '#35612A'), stalk: STALKS.green },
  logo: {
    blade: { fill: '#A9DDB3', outline: '#1B4D2E', vein: '#EEF9EC', shade: '#1B4D2E26' },
    stalk: { fill: '#D6EBD8', outline: 'none' }
  }
}

export const FRUIT = {
  red: { fill: '#E0332A', shade: '#B81B17', outline: '#6F0F0D' },
  scarlet: { fill: '#EC4A26', shade: '#C62D15', outline: '#7A1A0B' },
  green: { fill: '#B2D06C', shade: '#86AC48', outline: '#41652C' },
  yellow: { fill: '#D9D675', shade: '#B4B24C', outline: '#6A6A24' },
  blue: { fill: '#566699', shade: '#333E69', outline: '#8592BD' },
  purple: { fill: '#56385F', shade: '#33203D', outline: '#9377A0' },
  black: { fill: '#3E3149', shade: '#231B2C', outline: '#867794' },
  ivory: { fill: '#F3EFD6', shade: '#D5D0AA', outline: '#7D7A55' },
  flower: { fill: '#F1F6DC', shade: '#B2D06C', outline: '#6C8A4A' }
}

export const ROOT = {
  fill: '#E8D3A3',
  shade: '#8A622B38',
  outline: '#85653A',
  scar: '#B48D52',
  bud: '#E9EFCF'
}

export const COLORS = {
  highlight: '#FFFFFFB8',
  berryDot: '#1E1210',
  soil: '#8B6A4A47',
  soilLine: '#8B6A4A',
  litter: ['#B9824A', '#9A6A3E', '#CBA15E'],
  litterOutline: '#654224',
  shadedSlope: '#5E9A5B',
  sunnySlope: '#C9B584',
  sun: '#EE9A3A',
  phone: '#2A302B',
  guideLine: '#7D887E',
  hair: '#A39C78',
  cameraView: '#7FA98B38'
}
