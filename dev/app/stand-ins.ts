import type { AppPorts } from '@grocer/app/src';
import { DemoSignIn } from './DemoSignIn';

/** What the dev entries, for web and phone alike, hand to the app on top of the platform's own ports. */
export const standIns = { OtherSignIn: DemoSignIn } satisfies Partial<AppPorts>;
