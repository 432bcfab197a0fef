import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('opens the sheet for a PDF without failing on dismissal', async () => {
  await share.sharePdf('file:///cache/Letter.pdf');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Letter.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(share.sharePdf('file:///a.pdf')).rejects.toThrow(
    'not_available',
  );
});
