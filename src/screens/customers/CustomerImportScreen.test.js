import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { createPickedFile } from '../../testing/fakeFiles';
import { renderScreen } from '../../testing/renderScreen';
import { CustomerImportScreen } from './CustomerImportScreen';

const PROGRESS_ROUTE = 'GET /customer-imports/import-1';
const progress = { id: 'import-1', status: 'running', newRowCount: 1000, processedRowCount: 500 };
const preview = {
  ...progress,
  status: 'preview',
  duplicateRowCount: 3,
  invalidRowCount: 1,
  rowErrors: [{ rowNumber: 7, code: 'phone_scientific_notation', value: '6.58555E+09' }],
  sampleRows: [{ name: 'Maya Tan', displayPhones: [], tags: [] }],
  ignoredColumns: ['Email'],
};

async function renderWithChosenFile(uploadResponse) {
  const responses = {
    'POST /customer-imports': uploadResponse,
    'POST /customer-imports/import-1/start': progress,
    [PROGRESS_ROUTE]: progress,
  };
  const result = await renderScreen(CustomerImportScreen, { responses });
  result.services.files.pickDocuments.mockResolvedValue([createPickedFile({ name: 'members.csv', mime: 'text/csv' })]);
  await result.user.press(screen.getByRole('button', { name: 'Choose a file' }));
  return result;
}

test('says how to save a file that is not UTF-8', async () => {
  await renderWithChosenFile(createErrorResponse(422, 'csv_not_utf8'));

  expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeVisible();
});

test("states the server's limits for a file that is too large", async () => {
  await renderWithChosenFile(createErrorResponse(422, 'csv_too_large'));

  expect(await screen.findByText(/up to 5 MB and 50,000 rows/)).toBeVisible();
});

test('the preview names the rows and columns that are left out', async () => {
  await renderWithChosenFile(preview);

  expect(await screen.findByText('Row 7')).toBeVisible();
  expect(screen.getByText(/shortened this phone to “6.58555E\+09”/)).toBeVisible();
  expect(screen.getByText('1,004 rows · Leaving out Email')).toBeVisible();
});

test('polls the progress until the import has completed', async () => {
  const { api, user } = await renderWithChosenFile(preview);
  await user.press(await screen.findByRole('button', { name: 'Import 1,000 customers' }));
  await screen.findByText('Importing 500 of 1,000');

  api.responses[PROGRESS_ROUTE] = { ...progress, status: 'completed', createdCustomerCount: 1000 };
  await screen.findByText('1,000 customers imported');
  const requestCount = api.listRequests(PROGRESS_ROUTE).length;
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(api.listRequests(PROGRESS_ROUTE)).toHaveLength(requestCount);
});
