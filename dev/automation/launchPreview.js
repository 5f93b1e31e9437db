import { execFileSync } from 'node:child_process'

import { chromium } from 'playwright-core'

import { DEVICE_STATE_KEY } from '../deviceDefaults'
import { servePreview } from './previewServer'

const ACTION_TIMEOUT_MS = 45_000
const SAFE_AREA_INSETS = { top: 32, bottom: 16 }
const DEFAULT_DEVICE = {
  camera: 'granted',
  location: 'granted',
  photoLibrary: 'granted',
  scene: 'forest-floor'
}

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim()
}

/**
 * Serves the built preview and launches Chromium. `openApp` returns a new page with its own storage,
 * filled by the phone. `data` names a data set, and `device` overrides the simulated phone's state.
 */
export async function launchPreview({ browserArguments, ...serverOptions } = {}) {
  const browser = await chromium.launch({ executablePath: findChromium(), args: browserArguments })
  const server = await servePreview(serverOptions)

  async function openApp({ data = 'empty', device, onPage, ...contextOptions } = {}) {
    const deviceState = JSON.stringify({ ...DEFAULT_DEVICE, ...device })
    const localStorage = [{ name: DEVICE_STATE_KEY, value: deviceState }]
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      ...contextOptions
    })
    page.setDefaultTimeout(ACTION_TIMEOUT_MS)
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
    await onPage?.(page)
    await page.goto(`${server.url}/?data=${data}`)
    await page.locator('#phone').waitFor()
    return page
  }

  async function close() {
    await browser.close()
    server.stop()
  }

  return { url: server.url, openApp, close }
}
