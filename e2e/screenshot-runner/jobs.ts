import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { CaptureJob, Scenario } from './types';

const SCENARIO_DIRECTORY = path.join(__dirname, '../screenshots');

/** Every state is captured in light and dark. The other variants show only the loaded state. */
const VARIANT_GROUPS = [
  { variants: ['light', 'dark'], contextOptions: {}, isLoadedOnly: false },
  { variants: ['english'], contextOptions: { locale: 'en-GB' }, isLoadedOnly: true },
  {
    variants: ['narrow'],
    contextOptions: { viewport: { width: 320, height: 640 } },
    isLoadedOnly: true,
  },
];

export const ALL_VARIANTS = VARIANT_GROUPS.flatMap((group) => group.variants);

/** An empty list matches everything. */
interface JobFilter {
  /** Prefixes of "feature/scenario". */
  names: string[];
  states: string[];
  variants: string[];
}

function isSelected(value: string, selection: string[]): boolean {
  return selection.length === 0 || selection.includes(value);
}

function createJobs(feature: string, scenario: Scenario, filter: JobFilter): CaptureJob[] {
  const states = scenario.states ?? ['loaded'];
  return states
    .filter((state) => isSelected(state, filter.states))
    .flatMap((state) =>
      VARIANT_GROUPS.filter((group) => state === 'loaded' || !group.isLoadedOnly).map((group) => ({
        feature,
        scenario,
        state,
        contextOptions: { ...group.contextOptions, ...scenario.contextOptions },
        variants: group.variants.filter((variant) => isSelected(variant, filter.variants)),
      })),
    )
    .filter((job) => job.variants.length > 0);
}

/** Reads the `scenarios` export of each file in e2e/screenshots/, whose name is the feature's. */
export async function loadJobs(filter: JobFilter): Promise<CaptureJob[]> {
  const prefixes = filter.names.length > 0 ? filter.names : [''];
  const jobs: CaptureJob[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const feature = path.parse(fileName).name;
    const { scenarios }: { scenarios: Scenario[] } = await import(`../screenshots/${fileName}`);
    for (const scenario of scenarios) {
      if (prefixes.some((prefix) => `${feature}/${scenario.name}`.startsWith(prefix))) {
        jobs.push(...createJobs(feature, scenario, filter));
      }
    }
  }
  return jobs;
}
