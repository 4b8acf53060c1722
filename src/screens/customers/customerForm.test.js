import { pickCustomerEdits } from './customerForm';

test.each([
  ['only the user changed', 'Knee. Mornings', 'Knee.', 'Knee. Mornings'],
  ['both extended', 'Knee. Mornings', 'Knee. Paid', 'Knee. Paid\n\nMornings'],
  ['both rewrote', 'Left knee', 'Recovered', 'Recovered\n\nLeft knee'],
  ['both changed to the same text', 'Knee. Paid', 'Knee. Paid', 'Knee. Paid'],
])('merges notes that %s', (_name, editedNotes, latestNotes, expectedNotes) => {
  const edits = pickCustomerEdits({ notes: editedNotes }, { notes: 'Knee.' }, { notes: latestNotes });

  expect(edits).toEqual({ notes: expectedNotes });
});
