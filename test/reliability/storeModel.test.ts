import * as fc from 'fast-check';
import { setImmediate as drainMicrotasks } from 'node:timers/promises';

import { openAppStore } from '@/store/appStore';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { createFakeServices } from '../fakes/services';
import { stepSequence } from './model/arbitraries';
import { injectFaults } from './model/faultInjection';
import {
  expectAcknowledgedSaves,
  expectConsistentRows,
  expectOnlyReferencedFiles,
  expectReadyRequestsToExport,
  selectContent,
} from './model/invariants';
import { runOperation, trackAcknowledgements } from './model/operations';

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 2000;

jest.useFakeTimers();

async function launchSession(services, launchFault) {
  // A killed process loses its timers and its open transaction.
  jest.clearAllTimers();
  await services.connection.execAsync('ROLLBACK').catch(() => undefined);

  const injector = injectFaults(services);
  injector.setFault(launchFault);
  const store = await openAppStore(injector.services);
  await store.cleanUpStorage();
  return { store, setFault: injector.setFault };
}

async function restartAndVerify(services, model) {
  const session = await launchSession(services, null);
  const { store } = session;
  await expectAcknowledgedSaves(store, model);
  await expectConsistentRows(store, services);
  expectOnlyReferencedFiles(store, services);
  await expectReadyRequestsToExport(store, model);

  for (const [requestId, entry] of model) {
    entry.versions = [selectContent(store.getState().requests[requestId])];
  }
  trackAcknowledgements(store, model);
  return session;
}

async function runSteps(services, steps) {
  const model = new Map();
  let session = await restartAndVerify(services, model);
  await runOperation(session.store, model, { name: 'create', content: BENCH_CONTENT });

  for (const { operations, fault, hasRestart, launchFault } of steps) {
    const { store, setFault } = session;
    setFault(fault);
    await Promise.allSettled(operations.map((operation) => runOperation(store, model, operation)));
    await drainMicrotasks();

    if (hasRestart || fault?.failureCount === Infinity) {
      if (launchFault) await launchSession(services, launchFault).catch(() => undefined);
      session = await restartAndVerify(services, model);
    }
  }
  await restartAndVerify(services, model);
}

test(
  'after any operations, faults and restarts, saved work is present and nothing is orphaned',
  async () => {
    const property = fc.asyncProperty(stepSequence, async (steps) => {
      const services = createFakeServices();
      try {
        await runSteps(services, steps);
      } finally {
        services.connection.close();
        jest.clearAllMocks();
      }
    });

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
