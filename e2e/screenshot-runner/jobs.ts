import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions } from 'playwright-core';

import type { CaptureJob, Scenario } from './types';

const SCENARIO_DIRECTORY = path.join(__dirname, '../screenshots');

interface VariantGroup {
  variants: string[];
  contextOptions: BrowserContextOptions;
  isLoadedOnly: boolean;
}

const LOADED_ONLY_GROUPS: VariantGroup[] = [
  { variants: ['english'], contextOptions: { locale: 'en-GB' }, isLoadedOnly: true },
  {
    variants: ['narrow'],
    contextOptions: { viewport: { width: 320, height: 640 }, isMobile: true, hasTouch: true },
    isLoadedOnly: true,
  },
];

/** The app follows a change of the colour scheme, so one load serves light and dark. */
const APP_GROUPS: VariantGroup[] = [
  { variants: ['light', 'dark'], contextOptions: {}, isLoadedOnly: false },
  ...LOADED_ONLY_GROUPS,
];

/** The admin reads the colour scheme only while it loads. */
const SERVER_PAGE_GROUPS: VariantGroup[] = [
  { variants: ['light'], contextOptions: {}, isLoadedOnly: false },
  { variants: ['dark'], contextOptions: { colorScheme: 'dark' }, isLoadedOnly: false },
  ...LOADED_ONLY_GROUPS,
];

export const ALL_VARIANTS = APP_GROUPS.flatMap((group) => group.variants);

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
  const groups = scenario.isServerPage ? SERVER_PAGE_GROUPS : APP_GROUPS;
  return states
    .filter((state) => isSelected(state, filter.states))
    .flatMap((state) =>
      groups
        .filter((group) => state === 'loaded' || !group.isLoadedOnly)
        .map((group) => ({
          feature,
          scenario,
          state,
          contextOptions: { ...scenario.contextOptions, ...group.contextOptions },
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
