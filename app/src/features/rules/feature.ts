import { OWNERS } from '@grocer/core/team/roles';
import Workflow from 'lucide-react-native/icons/workflow';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Rules: undefined;
    NewRule: undefined;
    Rule: { ruleId: string };
  }
}

export const rules: Feature = {
  screens: [
    {
      name: 'Rules',
      title: 'Order rules',
      path: 'rules',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: Workflow,
        hint: 'Fees, limits and age checks',
      },
      load: async () => (await import('./RulesScreen')).RulesScreen,
    },
    {
      name: 'NewRule',
      title: 'New rule',
      path: 'rules/new',
      roles: OWNERS,
      load: async () => (await import('./RuleScreen')).NewRuleScreen,
    },
    {
      name: 'Rule',
      title: 'Rule',
      path: 'rules/:ruleId',
      roles: OWNERS,
      load: async () => (await import('./RuleScreen')).RuleScreen,
    },
  ],
};
