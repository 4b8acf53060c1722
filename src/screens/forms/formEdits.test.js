import { pickFormEdits } from './formEdits';

const goal = { key: 'goal', label: 'Goal', required: false };
const level = { key: 'level', label: 'Level', required: false };
const age = { key: 'age', label: 'Age', required: false };
const injury = { key: 'injury', label: 'Injury', required: false };
const requiredGoal = { ...goal, required: true };

test.each([
  ['keeps the fields that both added', [goal, level, age], [goal, level, injury], [goal, level, age, injury]],
  ['drops the fields that either removed', [goal], [level], []],
  ['keeps an edited field that the colleague removed', [requiredGoal, level], [level], [requiredGoal, level]],
  [
    'combines edits of different settings of one field',
    [requiredGoal, level],
    [{ ...goal, label: 'Aim' }, level],
    [{ ...requiredGoal, label: 'Aim' }, level],
  ],
])('%s', (_name, editedFields, latestFields, expectedFields) => {
  const edits = pickFormEdits({ fields: editedFields }, { fields: [goal, level] }, { fields: latestFields });

  expect(edits).toEqual({ fields: expectedFields });
});
