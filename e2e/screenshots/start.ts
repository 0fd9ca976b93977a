import { ALL_STATES, type Scenario } from '../screenshot-runner/types';

export const scenarios: Scenario[] = [{ name: 'today', route: '/', states: ALL_STATES }];
