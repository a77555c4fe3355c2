import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server';
import { buildWebApp } from './build-web-app';

const outputDirectory = fileURLToPath(new URL('../server/dist', import.meta.url));

await rm(outputDirectory, { recursive: true, force: true });
await buildServer(outputDirectory);
await buildWebApp(outputDirectory);
console.log(`Built the server and the web app in ${outputDirectory}`);
