import type { Page } from '@grocer/core/page';
import { teamApi, type TeamMember } from '@grocer/core/team/api';
import { type Query, useQuery } from '../../data/use-query';

export function useTeam(): Query<Page<TeamMember>> {
  return useQuery(teamApi.list, {}, { refetchOn: ['team'] });
}
