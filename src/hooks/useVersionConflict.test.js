import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useVersionConflict } from './useVersionConflict';

const toValues = ({ title, notes, version }) => ({ title, notes, version });
const latestRecord = { title: 'Tower', notes: 'Bring socks', version: 2 };

function renderForm(initialRecord) {
  function useEditor(record) {
    const form = useForm({ defaultValues: toValues(record) });
    useVersionConflict({ form, record, toValues });
    return form;
  }
  const { result, rerender } = renderHook(useEditor, { initialProps: initialRecord });
  return {
    editTitle: (title) => act(async () => result.current.setValue('title', title, { shouldDirty: true })),
    receiveRecord: (record) => act(async () => rerender(record)),
    getValues: () => result.current.getValues(),
  };
}

test('an unedited form follows a newer record', async () => {
  const { getValues, receiveRecord } = renderForm({ title: 'Mat', notes: '', version: 1 });

  await receiveRecord(latestRecord);

  expect(getValues()).toEqual(latestRecord);
});

test('an edited form keeps the version that it was filled from', async () => {
  const { editTitle, getValues, receiveRecord } = renderForm({ title: 'Mat', notes: '', version: 1 });
  await editTitle('Barre');

  await receiveRecord(latestRecord);

  expect(getValues()).toEqual({ title: 'Barre', notes: '', version: 1 });
});

test('a form filled from a cached record without a version takes the latest one under its edits', async () => {
  const { editTitle, getValues, receiveRecord } = renderForm({ title: 'Mat', notes: '' });
  await editTitle('Barre');

  await receiveRecord(latestRecord);

  expect(getValues()).toEqual({ ...latestRecord, title: 'Barre' });
});
