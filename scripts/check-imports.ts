import { cruise, format, type IForbiddenRuleType } from 'dependency-cruiser';

const WORKSPACES = ['core', 'server', 'app', 'dev', 'e2e', 'bench'];

const rules: IForbiddenRuleType[] = [
  { name: 'core-stands-alone', from: { path: '^core/' }, to: { path: '^(server|app|dev|e2e|bench)/' } },
  { name: 'core-does-no-io', from: { path: '^core/' }, to: { dependencyTypes: ['core'] } },
  { name: 'server-needs-only-core', from: { path: '^server/' }, to: { path: '^(app|dev|e2e|bench)/' } },
  { name: 'app-needs-only-core', from: { path: '^app/' }, to: { path: '^(server|dev|e2e|bench)/' } },
  { name: 'dev-needs-no-tests', from: { path: '^dev/' }, to: { path: '^(e2e|bench)/' } },
  {
    name: 'only-entries-import-adapters',
    from: { path: '^(app|server)/src/' },
    to: { path: '^$1/adapters/' },
  },
  {
    name: 'no-module-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

const { output } = await cruise(
  WORKSPACES,
  {
    validate: true,
    ruleSet: { forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })) },
    tsPreCompilationDeps: true,
    exclude: 'node_modules|/(dist|test|android|ios)/',
  },
  { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
);
if (typeof output === 'string') throw new TypeError('Expected a result, not a report');

const problems = output.summary.error > 0 ? [(await format(output, { outputType: 'err' })).output] : [];

// Under a TypeScript that it does not know, the cruiser reads nothing and finds nothing wrong.
for (const workspace of WORKSPACES) {
  const read = output.modules.some(
    ({ source, dependencies }) =>
      source.startsWith(`${workspace}/`) && source.endsWith('.ts') && dependencies.length > 0,
  );
  if (!read) problems.push(`No modules were read in ${workspace}.`);
}

const featureOf = (path: string): string | undefined =>
  /^(?:app|server)\/src\/features\/[^/]+(?=\/)/.exec(path)?.[0];
const uses = new Map<string, Set<string>>();
for (const { source, dependencies } of output.modules) {
  const from = featureOf(source);
  for (const to of dependencies.map(({ resolved }) => featureOf(resolved))) {
    if (from && to && from !== to) uses.set(from, (uses.get(from) ?? new Set<string>()).add(to));
  }
}

const cleared = new Set<string>();
function findCycles(feature: string, trail: string[]): void {
  if (trail.includes(feature)) {
    problems.push(`Features in a cycle: ${[...trail.slice(trail.indexOf(feature)), feature].join(' -> ')}`);
  } else if (!cleared.has(feature)) {
    for (const next of uses.get(feature) ?? []) findCycles(next, [...trail, feature]);
    cleared.add(feature);
  }
}
for (const feature of uses.keys()) findCycles(feature, []);

for (const problem of problems) console.error(problem);
console.log(`Checked the imports of ${output.summary.totalCruised} modules.`);
process.exitCode = problems.length > 0 ? 1 : 0;
