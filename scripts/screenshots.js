import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { buildPreview, findAccessibilityViolations, launchPreview } from '../dev/automation'
import { SCREEN_STATES } from './screenshots/states'

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--filter REGEX] [--variants light,dark,narrow,large-text] [--check]'

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  'large-text': { colorScheme: 'light', fontScale: 2 }
}

// A morning in the harvest season, so that dates and times are the same in every run.
const SCREENSHOT_TIME = new Date(2026, 8, 14, 11, 9)

// Lets images decode and layout settle after the state's last action.
const SETTLE_MS = 250

/** Writes one PNG, and returns the state's accessibility violations if `shouldCheck`. */
async function captureState(preview, state, { fontScale = 1, ...options }, filePath, shouldCheck) {
  const page = await preview.openApp({
    data: state.data,
    device: { ...state.device, fontScale },
    onPage: newPage => newPage.clock.setSystemTime(SCREENSHOT_TIME),
    ...options
  })
  try {
    await state.arrange(page)
    await page.evaluate(() => window.scrollTo(0, 0))
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: filePath })
    return shouldCheck ? await findAccessibilityViolations(page) : []
  } finally {
    await page.close()
  }
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      filter: { type: 'string', default: '' },
      variants: { type: 'string', default: Object.keys(VARIANTS).join() },
      check: { type: 'boolean', default: false }
    }
  })
  const variants = values.variants.split(',')
  if (positionals.length !== 1 || !variants.every(name => name in VARIANTS)) throw new Error(USAGE)
  const states = SCREEN_STATES.filter(({ name }) => new RegExp(values.filter).test(name))
  return { outputDirectory: positionals[0], states, variants, shouldCheck: values.check }
}

async function main() {
  const { outputDirectory, states, variants, shouldCheck } = parseOptions()
  const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'threeprong-preview-'))
  buildPreview(buildDirectory)
  const preview = await launchPreview({ buildDirectory })

  for (const state of states) {
    for (const variant of variants) {
      const filePath = path.join(outputDirectory, `${state.name}.${variant}.png`)
      const errors = await captureState(
        preview,
        state,
        VARIANTS[variant],
        filePath,
        shouldCheck
      ).catch(error => [error.message])
      console.log([filePath, ...errors].join('\n  '))
      if (errors.length > 0) process.exitCode = 1
    }
  }
  await preview.close()
  fs.rmSync(buildDirectory, { recursive: true })
}

main().catch(error => {
  console.error(error.message)
  process.exit(1)
})
