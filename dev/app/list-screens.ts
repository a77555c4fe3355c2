import { getDestinations } from '@grocer/app/src/navigation/destinations';
import { features } from '@grocer/app/src/navigation/features';

/** In ascending order of privilege, except that a guest comes last because they see no account data. */
const VIEWERS = ['customer', 'rider', 'staff', 'owner', 'guest'] as const;

export interface RegisteredScreen {
  name: string;
  path: string;
  /** The first of `VIEWERS` who may open the screen. */
  viewer: (typeof VIEWERS)[number];
}

export function listScreens(): RegisteredScreen[] {
  const definitions = features.flatMap(({ tabs = [], screens = [] }) => [...tabs, ...screens]);
  return definitions.map((definition) => {
    const { name, path } = definition;
    const viewer = VIEWERS.find((candidate) => {
      const isGuest = candidate === 'guest';
      const { tabs, screens } = getDestinations(features, {
        role: isGuest ? 'customer' : candidate,
        isGuest,
      });
      return [...tabs, ...screens].includes(definition);
    });
    if (!viewer) throw new Error(`No role may open the screen ${name}`);
    return { name, path, viewer };
  });
}
