import { printAsync } from 'expo-print';

import { printHtml } from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

test('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printHtml('<p>Opora</p>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printHtml('<p>Opora</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
