export { App } from './App';
export type { AppPorts } from './ports/ports';
