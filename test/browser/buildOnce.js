import { buildPreview } from '../../dev/automation/previewServer'

export default function buildOnce() {
  buildPreview()
}
