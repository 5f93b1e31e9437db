import { BLACKBERRY_DRAWINGS } from './blackberry'
import { BUCKEYE_DRAWINGS } from './buckeye'
import { DWARF_GINSENG_DRAWINGS } from './dwarfGinseng'
import { HICKORY_DRAWINGS } from './hickory'
import { JACK_IN_THE_PULPIT_DRAWINGS } from './jackInThePulpit'
import { POISON_IVY_DRAWINGS } from './poisonIvy'
import { RED_BANEBERRY_DRAWINGS } from './redBaneberry'
import { VIRGINIA_CREEPER_DRAWINGS } from './virginiaCreeper'
import { WILD_SARSAPARILLA_DRAWINGS } from './wildSarsaparilla'
import { WILD_STRAWBERRY_DRAWINGS } from './wildStrawberry'

export const LOOKALIKE_DRAWINGS = {
  ...BLACKBERRY_DRAWINGS,
  ...BUCKEYE_DRAWINGS,
  ...DWARF_GINSENG_DRAWINGS,
  ...HICKORY_DRAWINGS,
  ...JACK_IN_THE_PULPIT_DRAWINGS,
  ...POISON_IVY_DRAWINGS,
  ...RED_BANEBERRY_DRAWINGS,
  ...VIRGINIA_CREEPER_DRAWINGS,
  ...WILD_SARSAPARILLA_DRAWINGS,
  ...WILD_STRAWBERRY_DRAWINGS
}
