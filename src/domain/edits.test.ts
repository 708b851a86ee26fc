import { createExportedRequest, createSignedRequest, NOW } from '../../test/support/requests';
import { createDraft } from './drafts';
import { applyChanges, attachPdf } from './edits';

const request = createExportedRequest();
const applicantChange = { applicant: { ...request.applicant, city: 'Ottawa' } };
const dedicationChange = { dedication: { ...request.dedication, notes: 'Near the pond' } };
const parkChange = { parkChoices: { ...request.parkChoices, second: null } };

test('unchanged values return the same request', () => {
  expect(applyChanges(request, { applicant: { ...request.applicant } }, NOW)).toBe(request);
});

test.each([
  ['applicant', applicantChange],
  ['dedication', dedicationChange],
])('a change to the %s makes the signature stale', (reason, changes) => {
  expect(applyChanges(request, changes, NOW).signature.staleReason).toBe(reason);
});

test('changes to both sections give both as the reason', () => {
  const edited = applyChanges(applyChanges(request, applicantChange, NOW), dedicationChange, NOW);

  expect(edited.signature.staleReason).toBe('both');
});

test.each([
  ['park', parkChange],
  ['type', { type: 'bench_plaque' }],
])('a %s change outdates the PDF and keeps the signature', (_name, changes) => {
  expect(applyChanges(request, changes, NOW)).toMatchObject({
    isPdfOutdated: true,
    signature: { staleReason: null },
  });
});

test.each([
  ['a reformatted postal code', { applicant: { ...request.applicant, postalCode: 'm4k1a1' } }],
  ['a trailing space', { dedication: { ...request.dedication, honoreeName: 'Margaret Reyes ' } }],
  ['the label', { label: 'Grandma' }],
  ['a manual tick', { manualItems: { familyConsulted: NOW } }],
  ['the sent date', { submittedAt: '2027-01-10' }],
])('%s affects neither the signature nor the PDF', (_name, changes) => {
  expect(applyChanges(request, changes, NOW)).toMatchObject({
    isPdfOutdated: false,
    signature: { staleReason: null },
  });
});

test('an edit without a PDF marks nothing outdated', () => {
  expect(applyChanges(createSignedRequest(), parkChange, NOW).isPdfOutdated).toBe(false);
});

test('a PDF printed before an edit is attached as outdated', () => {
  const edited = applyChanges(request, parkChange, NOW);

  expect(attachPdf(edited, request, 'new.pdf', NOW).isPdfOutdated).toBe(true);
});

test('a copy has no signature, PDF, ticks or sent date', () => {
  const sent = { ...request, manualItems: { familyConsulted: NOW }, submittedAt: '2027-01-10' };

  expect(createDraft('copy', sent, NOW)).toEqual({
    ...request,
    id: 'copy',
    signature: null,
    pdfPath: null,
    exportedAt: null,
  });
});
