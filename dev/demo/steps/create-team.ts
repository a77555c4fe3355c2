import { api } from '@grocer/core/api';
import { type Person, signIn } from '../../fixtures/person';
import { hire } from '../../fixtures/team';
import type { DemoStore, DemoTeam } from '../demo';
import { demoEmail, MOVING_RIDER_EMAIL } from '../people';

export async function createTeam({ site, owner }: DemoStore): Promise<DemoTeam> {
  async function createMember(name: string, email: string, role: 'staff' | 'rider'): Promise<Person> {
    const user = await signIn(site, email);
    await user.call(api.auth.updateAccount, { name });
    return hire(owner, user, role);
  }

  return {
    staff: await createMember('Tom Okafor', demoEmail('staff'), 'staff'),
    rider: await createMember('Jamie Reid', demoEmail('rider'), 'rider'),
    movingRider: await createMember('Marta Silva', MOVING_RIDER_EMAIL, 'rider'),
    secondBranchRider: await createMember('Arjun Mehta', 'arjun@demo.example', 'rider'),
  };
}
