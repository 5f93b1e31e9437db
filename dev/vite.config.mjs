import { fileURLToPath } from 'node:url'

import { defineConfig } from 'vite'

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url))

// The .web.js extension selects the libraries' own browser builds. The project has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json']

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  // LiteRT.js loads its WebAssembly runtime from a directory URL.
  publicDir: resolvePath('../node_modules/@litertjs/core/wasm'),
  clearScreen: false,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { chunkSizeWarningLimit: 4000, emptyOutDir: true },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    // The server sends no CORS headers, because a phone needs none.
    proxy: {
      '/api': {
        target: `http://${process.env.BIND_ADDRESS ?? '127.0.0.1:8080'}`,
        rewrite: path => path.replace(/^\/api/, '')
      }
    }
  }
}))
