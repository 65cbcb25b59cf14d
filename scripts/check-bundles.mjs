// Builds both native bundles, which catches imports that only a browser accepts, and holds them to their size and the widget setting.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import product from '../src/config/product.json' with { type: 'json' }

const LIMIT_MB = 6.5
const WIDGET_CALLS = { android: 'RNWidgetBackgroundTask', ios: 'updateTimeline' }
const folder = mkdtempSync(join(tmpdir(), 'bundles-'))
// The Hermes compiler has no build for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

try {
  execFileSync('expo', ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'))
  for (const platform of ['android', 'ios']) {
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle))
    const megabytes = bundle.length / 1e6
    const hasWidget = bundle.includes(WIDGET_CALLS[platform])
    console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB (limit ${LIMIT_MB}), ${hasWidget ? 'with' : 'without'} the widget`)
    if (megabytes > LIMIT_MB || hasWidget !== product.widgets)
      process.exitCode = 1
  }
}
finally {
  rmSync(folder, { recursive: true })
}
