import { toCalendarDate } from '@/domain/dates';
import type { RequestChanges } from '@/domain/edits';
import type { Services } from '@/services/types';

import {
  BENCH_CONTENT,
  LONG_NAMES_CONTENT,
  PLAQUE_CONTENT,
  RIVERDALE_CHOICE,
  TREE_CONTENT,
} from './contents';
import { seedRequests, type RequestSeed } from './seedRequests';

type Scenario = (services: Services) => Promise<unknown>;

function createScenario(...seeds: RequestSeed[]): Scenario {
  return (services) => seedRequests(services, seeds);
}

const now = new Date();
const tickedAt = now.toISOString();

const SENT_CHANGES: RequestChanges = {
  submittedAt: toCalendarDate(now),
  manualItems: {
    guidelinesReviewed: tickedAt,
    familyConsulted: tickedAt,
    feesUnderstood: tickedAt,
  },
};

const OVERLONG_LINE_CHANGES: RequestChanges = {
  dedication: {
    ...BENCH_CONTENT.dedication,
    plaqueLines: BENCH_CONTENT.dedication.plaqueLines.with(3, 'Sit a while and watch the stars'),
  },
};

const SIGNED_SEED: RequestSeed = { content: BENCH_CONTENT, stage: 'signed' };

/** Selected by `?sample=<name>`. The last seed of a scenario is its first card. */
export const SCENARIOS: Record<string, Scenario> = {
  empty: createScenario(),
  blank: createScenario({ content: { type: 'bench' } }),
  'second-request': createScenario(SIGNED_SEED, { content: { type: 'tree' } }),
  unsigned: createScenario({ content: BENCH_CONTENT }),
  signed: createScenario(SIGNED_SEED),
  tree: createScenario({ content: TREE_CONTENT, stage: 'signed' }),
  'unnamed-tree': createScenario({ content: { ...TREE_CONTENT, dedication: undefined } }),
  exported: createScenario({ content: BENCH_CONTENT, stage: 'exported' }),
  sent: createScenario({ content: BENCH_CONTENT, stage: 'exported', laterChanges: SENT_CHANGES }),
  outdated: createScenario({
    content: BENCH_CONTENT,
    stage: 'exported',
    laterChanges: OVERLONG_LINE_CHANGES,
  }),
  'long-names': createScenario({ content: LONG_NAMES_CONTENT, stage: 'exported' }),
  'unlisted-park': createScenario({
    content: {
      ...BENCH_CONTENT,
      parkChoices: {
        first: { ...RIVERDALE_CHOICE, parkId: 'p-9999', parkName: 'Example Parkette' },
        second: null,
      },
    },
  }),
  family: createScenario(
    { content: PLAQUE_CONTENT, stage: 'exported', laterChanges: SENT_CHANGES },
    { content: TREE_CONTENT, stage: 'signed' },
    { content: BENCH_CONTENT },
  ),
  many: createScenario(...Array<RequestSeed>(200).fill(SIGNED_SEED)),
  async unreadable(services) {
    const [requestId = ''] = await seedRequests(services, [{ content: TREE_CONTENT }, SIGNED_SEED]);
    const connection = await services.openDatabase();
    await connection.runAsync('DELETE FROM applicants WHERE request_id = ?', [requestId]);
  },
};
