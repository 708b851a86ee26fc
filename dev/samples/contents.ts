import { EMPTY_DEDICATION, type DraftContent } from '@/domain/drafts';
import type { Applicant, ParkChoice } from '@/domain/request';

// Every person here is fictional. The parks are real.

function createChoice(parkId: string, parkName: string, parkAddress: string): ParkChoice {
  return { parkId, parkName, parkAddress, preferredLocation: '' };
}

export const RIVERDALE_CHOICE = createChoice('p-0343', 'Riverdale Park East', '550 Broadview Ave');
export const WITHROW_CHOICE = createChoice('p-0306', 'Withrow Park', '725 Logan Ave');

export const SAMPLE_APPLICANT: Applicant = {
  firstName: 'Ana',
  lastName: 'Reyes',
  street: '12 Example Ave',
  unit: '',
  city: 'Toronto',
  province: 'ON',
  postalCode: 'M4K 1A1',
  phone: '416-555-0142',
  email: 'ana@example.com',
  relationship: 'Daughter',
  contactMethod: 'email',
};

export const BENCH_CONTENT: Required<DraftContent> = {
  type: 'bench',
  label: 'Nan',
  parkChoices: {
    first: { ...RIVERDALE_CHOICE, preferredLocation: 'Top of the hill, facing the skyline' },
    second: WITHROW_CHOICE,
  },
  applicant: SAMPLE_APPLICANT,
  dedication: {
    ...EMPTY_DEDICATION,
    honoreeName: 'Margaret Reyes',
    occasion: 'memory',
    plaqueLines: [
      'In loving memory of',
      'Margaret “Nan” Reyes',
      '1938 – 2025',
      'Sit a while and watch the sky',
    ],
    isCertificateRequested: true,
  },
};

export const TREE_CONTENT: Required<DraftContent> = {
  type: 'tree',
  label: '',
  parkChoices: {
    first: createChoice('p-0543', 'Thomson Memorial Park', '1005 Brimley Rd'),
    second: null,
  },
  applicant: { ...SAMPLE_APPLICANT, relationship: 'Aunt' },
  dedication: {
    ...EMPTY_DEDICATION,
    honoreeName: 'Baby Imogen',
    occasion: 'celebration',
    treeSpecies: 'Sugar Maple',
  },
};

export const PLAQUE_CONTENT: Required<DraftContent> = {
  type: 'bench_plaque',
  label: '',
  parkChoices: { first: createChoice('p-0107', 'Kew Gardens', '2075 Queen St E'), second: null },
  applicant: { ...SAMPLE_APPLICANT, relationship: 'Friend' },
  dedication: {
    ...EMPTY_DEDICATION,
    honoreeName: 'Ada and Leo Sample',
    occasion: 'honour',
    plaqueLines: ['Ada and Leo Sample', 'Fifty years of walks', 'by the lake', ''],
  },
};

export const LONG_NAMES_CONTENT: Required<DraftContent> = {
  type: 'bench_plaque',
  label: 'For the whole family to look over at Thanksgiving',
  parkChoices: {
    first: createChoice(
      'p-3594',
      "Santa Chiara Parkette - Anne Marie D'Amico Square",
      '1114 St Clair Ave W',
    ),
    second: createChoice(
      'p-0883',
      'Port Union Community Recreation Centre Park',
      '5450 Lawrence Ave E',
    ),
  },
  applicant: {
    ...SAMPLE_APPLICANT,
    firstName: 'Maria Alexandrina',
    lastName: 'Featherstonehaugh-Conceição',
    email: 'maria.alexandrina.featherstonehaugh@mail.example.com',
    relationship: 'Great-granddaughter',
  },
  dedication: {
    ...BENCH_CONTENT.dedication,
    honoreeName: 'Wilhelmina Margarethe Featherstonehaugh-Vasconcelos de Sousa',
    plaqueLines: [
      'W'.repeat(30),
      '永遠懷念我們'.repeat(5),
      'என்றும் எங்கள் நினைவில்',
      'به یاد مادر عزیزمان',
    ],
  },
};
