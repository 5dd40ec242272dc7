import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { context } from 'esbuild';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Selects React Native's web renderer in every file that imports `react-native`. */
const webRendererPlugin = {
  name: 'react-native-web',
  setup(build) {
    build.onLoad({ filter: /\.js$/ }, async ({ path: filename }) => {
      const source = await readFile(filename, 'utf8');
      if (!/['"]react-native['"]/.test(source)) {
        return undefined;
      }
      const { code } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-web']
      });
      return { contents: code, loader: 'jsx' };
    });
  }
};

/** Bundles the browser entry point into `outputDirectory`, and again whenever a source file changes. */
export async function startBundler({ outputDirectory, tileConfig }) {
  const buildEvents = new EventEmitter();
  const buildContext = await context({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [
      { in: 'dev/index.js', out: 'index' },
      { in: 'dev/index.html', out: 'index' },
      { in: 'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs', out: 'maplibre-gl-worker' }
    ],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    jsx: 'automatic',
    loader: {
      '.js': 'jsx',
      '.html': 'copy',
      '.png': 'file',
      '.tflite': 'file',
      '.ttf': 'file',
      '.wasm': 'file'
    },
    // gesture-handler, safe-area-context and svg ship `.web.js` files. The project has none.
    resolveExtensions: ['.web.js', '.js', '.mjs', '.json'],
    nodePaths: ['app'],
    define: {
      __DEV__: String(process.env.NODE_ENV !== 'production'),
      'process.env.NODE_ENV': JSON.stringify(process.env.NODE_ENV ?? 'development'),
      'process.env.TILE_CONFIG': JSON.stringify(tileConfig),
      global: 'globalThis'
    },
    logLevel: 'error',
    plugins: [
      webRendererPlugin,
      { name: 'build-events', setup: build => build.onEnd(result => void buildEvents.emit('end', result)) }
    ]
  });
  const [[{ errors }]] = await Promise.all([once(buildEvents, 'end'), buildContext.watch()]);
  if (errors.length > 0) {
    throw new Error(`the first build failed with ${errors.length} errors`);
  }
}
