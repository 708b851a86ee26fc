import * as fc from 'fast-check';

import { REQUEST_TYPES } from '@/domain/request';

import { BENCH_CONTENT, TREE_CONTENT } from '../../../dev/samples/contents';

const text = fc.oneof(
  fc.constantFrom('Reyes', 'O’Neil', "'); DROP TABLE requests; --", '永遠', ''),
  fc.string({ unit: 'grapheme', maxLength: 8 }).filter((value) => !value.includes('\0')),
);

const changes = fc.oneof(
  fc.record({ label: text }),
  fc.record({ type: fc.constantFrom(...REQUEST_TYPES) }),
  fc.record({ parkChoices: fc.constantFrom(BENCH_CONTENT.parkChoices, TREE_CONTENT.parkChoices) }),
  fc.record({ manualItems: fc.constantFrom({}, { familyConsulted: '2027-01-10T12:00:00.000Z' }) }),
  text.map((lastName) => ({ applicant: { ...BENCH_CONTENT.applicant, lastName } })),
  text.map((honoreeName) => ({ dedication: { ...BENCH_CONTENT.dedication, honoreeName } })),
);

function createOperation(weight, name, fields = {}) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    requestIndex: fc.nat(2),
    // Starts the operation part-way through the others of its step.
    delayTicks: fc.nat(60),
    ...fields,
  });
  return { weight, arbitrary };
}

const operation = fc.oneof(
  createOperation(4, 'create', { content: fc.constantFrom(BENCH_CONTENT, TREE_CONTENT) }),
  createOperation(8, 'edit', { changes }),
  createOperation(3, 'flush'),
  createOperation(3, 'advanceTime'),
  createOperation(8, 'sign', { strokeX: fc.nat(500), hasPng: fc.boolean() }),
  createOperation(8, 'export'),
  createOperation(2, 'delete'),
  createOperation(1, 'deleteAll'),
);

function createFault(maxCallIndex, failureCount) {
  return fc.record({ callIndex: fc.nat(maxCallIndex), failureCount, hasFileEffect: fc.boolean() });
}

/** An infinite `failureCount` is a killed process: no later call has any effect. */
const stepFault = createFault(14, fc.constantFrom(1, 1, 2, 3, Infinity));

/** Concurrent operations, an optional fault among their calls, and an optional restart. */
const step = fc.record({
  operations: fc.array(operation, { minLength: 1, maxLength: 3 }),
  fault: fc.option(stepFault, { freq: 2 }),
  hasRestart: fc.nat(5).map((value) => value === 5),
  launchFault: fc.option(createFault(10, fc.constantFrom(1, Infinity)), { freq: 2 }),
});

export const stepSequence = fc.array(step, { minLength: 1, maxLength: 16, size: 'max' });
