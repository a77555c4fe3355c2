export { solveRoutes as default } from '@grocer/core/routing/solve-routes';
