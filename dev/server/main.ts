import { loadDemo } from '../demo/load-demo';
import { simulateRider } from '../demo/simulate-rider';
import { configuredDatabaseUrl, createDatabaseIfMissing } from './databases';
import { startSite } from './start-site';
import { liveReloadingWeb } from './web';

const databaseUrl = configuredDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await loadDemo(databaseUrl);

const site = await startSite({ databaseUrl, port: Number(process.env.PORT ?? 3000), web: liveReloadingWeb });
console.log(`Grocer is running at ${site.url}`);
await simulateRider(site).catch((error: unknown) => console.error('simulateRider failed:', error));
