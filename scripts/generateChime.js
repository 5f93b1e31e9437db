// Synthesizes assets/chime.wav: two rising bell notes, pitched where small speakers are loudest.
import { writeFileSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_PATH = path.join(__dirname, '../assets/chime.wav')
const SAMPLE_RATE = 44_100
const DURATION_S = 0.8
const ATTACK_S = 0.004
const FADE_OUT_S = 0.1
const PEAK_AMPLITUDE = 0.9

// E6 and B6, a perfect fifth.
const NOTES = [
  { frequencyHz: 1318.51, startS: 0 },
  { frequencyHz: 1975.53, startS: 0.13 }
]
const PARTIALS = [
  { ratio: 1, gain: 1, decayS: 0.2 },
  { ratio: 2, gain: 0.35, decayS: 0.11 },
  { ratio: 3, gain: 0.1, decayS: 0.05 }
]

function synthesizeSample(timeS) {
  let sample = 0
  for (const { frequencyHz, startS } of NOTES) {
    const ageS = timeS - startS
    if (ageS < 0) continue
    for (const { ratio, gain, decayS } of PARTIALS) {
      const envelope = Math.min(1, ageS / ATTACK_S) * Math.exp(-ageS / decayS)
      sample += gain * envelope * Math.sin(2 * Math.PI * frequencyHz * ratio * ageS)
    }
  }
  return sample * Math.min(1, (DURATION_S - timeS) / FADE_OUT_S)
}

/** Encodes `samples` in the range -1 to 1 as mono 16-bit PCM. */
function encodeWav(samples) {
  const dataLength = samples.length * 2
  const wav = Buffer.alloc(44 + dataLength)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16) // Format chunk length
  wav.writeUInt16LE(1, 20) // PCM
  wav.writeUInt16LE(1, 22) // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24)
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28) // Bytes per second
  wav.writeUInt16LE(2, 32) // Bytes per sample
  wav.writeUInt16LE(16, 34) // Bits per sample
  wav.write('data', 36)
  wav.writeUInt32LE(dataLength, 40)
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2))
  return wav
}

const samples = Array.from({ length: Math.round(SAMPLE_RATE * DURATION_S) }, (_, index) =>
  synthesizeSample(index / SAMPLE_RATE)
)
const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0)
writeFileSync(OUTPUT_PATH, encodeWav(samples.map(sample => (sample / peak) * PEAK_AMPLITUDE)))
