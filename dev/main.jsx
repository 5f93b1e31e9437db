import { createRoot } from 'react-dom/client'

import { App } from '../src/App'
import { Controls } from './controls/Controls'
import { loadDataSet } from './data'
import { device, useDeviceValue } from './device'
import { loadFonts } from './loadFonts'
import { createStandInServices } from './services'

function Preview({ services }) {
  const colorScheme = useDeviceValue('colorScheme')
  const fontScale = useDeviceValue('fontScale')
  const appearance = { fontScale, colorScheme: colorScheme === 'system' ? null : colorScheme }
  return (
    <>
      <main id="phone">
        <App services={services} appearance={appearance} />
      </main>
      <Controls />
    </>
  )
}

async function startPreview() {
  // Browser tests and the screenshot script operate the simulated phone through this global.
  window.device = device

  const dataSetName = new URLSearchParams(location.search).get('data')
  if (dataSetName) {
    await loadDataSet(dataSetName)
    history.replaceState(null, '', location.pathname)
  }
  const [services] = await Promise.all([createStandInServices(), loadFonts()])
  createRoot(document.getElementById('root')).render(<Preview services={services} />)
}

startPreview()
