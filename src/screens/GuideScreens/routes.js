import { AgingScreen } from './AgingScreen'
import { ChecklistScreen } from './ChecklistScreen'
import { LOOKALIKE_ROUTE, TOPICS } from './content/topics'
import { DetectorScreen } from './DetectorScreen'
import { GrowthStagesScreen } from './GrowthStagesScreen'
import { IdentificationScreen } from './IdentificationScreen'
import { LookalikeScreen } from './LookalikeScreen'
import { LookalikesScreen } from './LookalikesScreen'
import { ReplantingScreen } from './ReplantingScreen'
import { RulesScreen } from './RulesScreen'
import { ScoutingScreen } from './ScoutingScreen'
import { SeasonsScreen } from './SeasonsScreen'
import { SlopeCheckScreen } from './SlopeCheckScreen'

export const GUIDE_ROUTES = [
  { name: TOPICS.identification.route, component: IdentificationScreen },
  { name: TOPICS.growthStages.route, component: GrowthStagesScreen },
  { name: TOPICS.seasons.route, component: SeasonsScreen },
  { name: TOPICS.lookalikes.route, component: LookalikesScreen },
  { name: LOOKALIKE_ROUTE, component: LookalikeScreen },
  { name: TOPICS.scouting.route, component: ScoutingScreen },
  { name: TOPICS.slopeCheck.route, component: SlopeCheckScreen },
  { name: TOPICS.detector.route, component: DetectorScreen },
  { name: TOPICS.checklist.route, component: ChecklistScreen },
  { name: TOPICS.rules.route, component: RulesScreen },
  { name: TOPICS.aging.route, component: AgingScreen },
  { name: TOPICS.replanting.route, component: ReplantingScreen }
]
