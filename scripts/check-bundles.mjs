// Builds both native bundles, which catches imports that only a browser accepts, and holds them to their size.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const LIMIT_MB = 6.5
const folder = mkdtempSync(join(tmpdir(), 'bundles-'))
// The Hermes compiler has no build for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

try {
  execFileSync('expo', ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'))
  for (const platform of ['android', 'ios']) {
    const megabytes = statSync(join(folder, fileMetadata[platform].bundle)).size / 1e6
    console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB (limit ${LIMIT_MB})`)
    if (megabytes > LIMIT_MB)
      process.exitCode = 1
  }
}
finally {
  rmSync(folder, { recursive: true })
}
