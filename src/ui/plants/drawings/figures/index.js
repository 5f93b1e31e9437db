import { drawReplanting } from './replanting'
import { drawScanningPose } from './scanningPose'
import { drawSlopeAspect } from './slopeAspect'

export const FIGURE_DRAWINGS = {
  replanting: drawReplanting,
  slopeAspect: drawSlopeAspect,
  scanningPose: drawScanningPose
}
