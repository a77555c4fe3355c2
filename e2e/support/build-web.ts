export { buildWeb as default } from '@grocer/dev/server/web';
