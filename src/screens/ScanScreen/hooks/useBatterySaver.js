import { useEffect, useState } from 'react'

import { useServices } from '../../../hooks'

const LOW_BATTERY_LEVEL = 0.15
const POLL_INTERVAL_MS = 30_000

/** Suggests scoring every second frame while the battery is low, until the user answers. */
export function useBatterySaver(isScanning) {
  const { device } = useServices()
  const [isLow, setIsLow] = useState(false)
  const [answer, setAnswer] = useState(null)

  useEffect(() => {
    if (!isScanning) return
    async function checkBattery() {
      const level = await device.getBatteryLevel()
      setIsLow(level !== null && level < LOW_BATTERY_LEVEL)
    }
    checkBattery()
    const interval = setInterval(checkBattery, POLL_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [device, isScanning])

  return {
    isSuggested: isScanning && isLow && answer === null,
    isEnabled: isLow && answer === 'accepted',
    accept: () => setAnswer('accepted'),
    decline: () => setAnswer('declined')
  }
}
