import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { startBundler } from './bundler';
import { startTileServer } from './tile-server';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8318);

const resolvePath = relativePath => path.join(__dirname, '..', relativePath);

async function startDevServer() {
  const outputDirectory = resolvePath(`build/web-${PORT}`);
  await startBundler({ outputDirectory, tileConfig: await startTileServer({ host: HOST }) });
  const server = express()
    .use(express.static(outputDirectory))
    .use('/glyphs', express.static(resolvePath('app/assets/glyphs')))
    .use('/litert', express.static(resolvePath('node_modules/@litertjs/core/wasm')))
    .listen(PORT, HOST);
  await once(server, 'listening');
  console.log(`Baravik is running at http://${HOST}:${PORT}`);
}

startDevServer().catch(error => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Set PORT to another one.` : error);
  process.exit(1);
});
