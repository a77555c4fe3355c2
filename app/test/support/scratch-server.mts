import { startScratchSite } from '@grocer/dev/fixtures/scratch-site';

// Runs as a child process, because the server cannot load under the React Native preset.
const site = await startScratchSite();
process.once('disconnect', () => void site.close());
process.send(site.url);
