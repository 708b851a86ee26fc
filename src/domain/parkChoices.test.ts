import * as fc from 'fast-check';

import { createPark } from '../../test/fakes/parks';
import {
  CHOICE_RANKS,
  getChoiceProblem,
  removeChoice,
  removeIneligibleChoices,
  setChoice,
  setPreferredLocation,
  suggestSecondChoices,
  swapChoices,
} from './parkChoices';
import { REQUEST_TYPES } from './request';

const ash = createPark('Ash');
const birch = createPark('Birch', { lat: 43.71 });
const cedar = createPark('Cedar', { lat: 43.73 });
const corridor = createPark('Corridor', { lat: 43.701, eligibleTypes: ['bench', 'bench_plaque'] });
const course = createPark('Course', { eligibleTypes: [] });
const parks = [ash, birch, cedar, corridor, course];

const NO_CHOICES = { first: null, second: null };

function findPark(parkId) {
  return parks.find(({ id }) => id === parkId);
}

function createChoices(firstPark, secondPark) {
  const { choices } = setChoice(NO_CHOICES, 'first', firstPark, 'bench');
  return secondPark ? setChoice(choices, 'second', secondPark, 'bench').choices : choices;
}

test('a choice copies the name and address of its park', () => {
  expect(createChoices(ash).first).toEqual({
    parkId: ash.id,
    parkName: 'Ash',
    parkAddress: '1 Ash Rd',
    preferredLocation: '',
  });
});

test('a second choice without a first becomes the first', () => {
  expect(setChoice(NO_CHOICES, 'second', ash, 'bench')).toMatchObject({
    rank: 'first',
    choices: createChoices(ash),
  });
});

test('replacing a choice returns the replaced one and keeps the other', () => {
  expect(setChoice(createChoices(ash, birch), 'first', cedar, 'bench')).toMatchObject({
    choices: createChoices(cedar, birch),
    replacedChoice: { parkName: 'Ash' },
  });
});

test.each([
  ['first', ash, 'second'],
  ['second', birch, 'first'],
])('the %s choice is refused in the other rank', (rank, park, requestedRank) => {
  const result = setChoice(createChoices(ash, birch), requestedRank, park, 'bench');

  expect(result).toEqual({ outcome: 'duplicate', rank });
});

test('a park that excludes the type is refused', () => {
  expect(setChoice(NO_CHOICES, 'first', corridor, 'tree')).toEqual({ outcome: 'ineligible' });
});

test('removing the first choice promotes the second', () => {
  expect(removeChoice(createChoices(ash, birch), ash.id)).toEqual(createChoices(birch));
});

test('removing the second choice keeps the first', () => {
  expect(removeChoice(createChoices(ash, birch), birch.id)).toEqual(createChoices(ash));
});

test('a preferred location follows its park through a swap', () => {
  const choices = setPreferredLocation(createChoices(ash, birch), ash.id, 'By the pond');

  expect(swapChoices(choices)).toMatchObject({
    first: { parkName: 'Birch', preferredLocation: '' },
    second: { parkName: 'Ash', preferredLocation: 'By the pond' },
  });
});

test('a type change removes and returns the park that excludes the new type', () => {
  expect(removeIneligibleChoices(createChoices(corridor, ash), 'tree', findPark)).toMatchObject({
    choices: createChoices(ash),
    removedChoices: [{ parkName: 'Corridor' }],
  });
});

test('a type change keeps a park that is no longer listed', () => {
  const choices = createChoices(createPark('Dropped'));

  expect(removeIneligibleChoices(choices, 'tree', findPark).choices).toEqual(choices);
});

test.each([
  ['unlisted', undefined],
  ['ineligible', corridor],
  [null, ash],
])('the problem of a stored tree choice can be %s', (expectedProblem, park) => {
  expect(getChoiceProblem(park, 'tree')).toBe(expectedProblem);
});

test('the suggestions are the three nearest other parks', () => {
  const distantPark = createPark('Distant', { lat: 43.8 });

  expect(suggestSecondChoices(ash, [distantPark, ...parks], 'bench')).toEqual([
    corridor,
    birch,
    cedar,
  ]);
});

test('the suggestions omit parks that exclude the type', () => {
  expect(suggestSecondChoices(ash, parks, 'tree')).toEqual([birch, cedar]);
});

test('no sequence of actions leaves equal, ineligible or second-only choices', () => {
  const actionArbitrary = fc.record({
    name: fc.constantFrom('set', 'remove', 'swap', 'describe', 'changeType'),
    park: fc.constantFrom(...parks),
    rank: fc.constantFrom(...CHOICE_RANKS),
    newType: fc.constantFrom(...REQUEST_TYPES),
  });

  function applyAction({ choices, type }, { name, park, rank, newType }) {
    switch (name) {
      case 'set':
        return { type, choices: setChoice(choices, rank, park, type).choices ?? choices };
      case 'remove':
        return { type, choices: removeChoice(choices, park.id) };
      case 'swap':
        return { type, choices: swapChoices(choices) };
      case 'describe':
        return { type, choices: setPreferredLocation(choices, park.id, 'By the pond') };
      case 'changeType':
        return { type: newType, ...removeIneligibleChoices(choices, newType, findPark) };
    }
  }

  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 40, size: 'max' }), (actions) => {
      let state = { choices: NO_CHOICES, type: 'bench' };
      for (const action of actions) {
        state = applyAction(state, action);
        const { first, second } = state.choices;
        if (second) expect(first).not.toBeNull();
        if (second) expect(second.parkId).not.toBe(first.parkId);
        for (const choice of [first, second].filter(Boolean)) {
          expect(findPark(choice.parkId).eligibleTypes).toContain(state.type);
        }
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
