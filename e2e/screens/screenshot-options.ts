import assert from 'node:assert';
import { parseArgs } from 'node:util';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};
type Size = keyof typeof VIEWPORTS;

const SCHEMES = ['light', 'dark'] as const;
const SUBJECTS = ['screens', 'sheets'] as const;

export interface ScreenshotOptions {
  namePattern: RegExp;
  sizes: Size[];
  schemes: (typeof SCHEMES)[number][];
  subjects: (typeof SUBJECTS)[number][];
  isStress: boolean;
  /** Replaces the viewport's height, to show what would otherwise need scrolling. */
  height: number | undefined;
  outputDirectory: string;
}

export function parseScreenshotOptions(): ScreenshotOptions {
  const { values } = parseArgs({
    options: {
      name: { type: 'string', default: '.' },
      size: { type: 'string' },
      scheme: { type: 'string' },
      only: { type: 'string' },
      stress: { type: 'boolean', default: false },
      height: { type: 'string' },
      out: { type: 'string', default: 'screenshots' },
    },
  });
  const height = values.height === undefined ? undefined : Number(values.height);
  assert(
    height === undefined || (Number.isInteger(height) && height > 0),
    '--height must be a positive integer',
  );
  return {
    namePattern: new RegExp(values.name, 'i'),
    sizes: parseList('--size', values.size, Object.keys(VIEWPORTS) as Size[]),
    schemes: parseList('--scheme', values.scheme, [...SCHEMES]),
    subjects: parseList('--only', values.only, [...SUBJECTS]),
    isStress: values.stress,
    height,
    outputDirectory: values.out,
  };
}

/** Parses a comma-separated subset of `choices`. An absent `list` selects all of them. */
function parseList<Choice extends string>(
  optionName: string,
  list: string | undefined,
  choices: Choice[],
): Choice[] {
  if (list === undefined) return choices;
  return list.split(',').map((value) => {
    const choice = choices.find((candidate) => candidate === value);
    assert(choice, `${optionName} must be one of ${choices.join(', ')}, but was "${value}"`);
    return choice;
  });
}
