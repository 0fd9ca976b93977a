import { text } from 'node:stream/consumers';

import { waitForSuccess } from '../../scripts/lib/processes';
import { startPython } from '../../scripts/lib/python';

/** The output of `manage.py create_page_fixtures`. */
export interface PageFixtures {
  sessionKeys: Record<'editor' | 'superuser', string>;
  routes: Record<string, string>;
  /** HTML by name and language. */
  documents: Record<string, Record<string, string>>;
}

let fixtures: Promise<PageFixtures> | undefined;

async function createPageFixtures(): Promise<PageFixtures> {
  const command = startPython(['manage.py', 'create_page_fixtures'], { stdio: 'pipe' });
  const [output] = await Promise.all([text(command.stdout!), waitForSuccess(command)]);
  return JSON.parse(output);
}

/** Creates the fixtures on the first call. */
export function getPageFixtures(): Promise<PageFixtures> {
  fixtures ??= createPageFixtures();
  return fixtures;
}
