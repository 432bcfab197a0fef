import { render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const renderPdf = props => {
  render(<PdfView uri="file:///cache/Letter.pdf" label="Letter" {...props} />);
  return screen.getByLabelText('Letter').props;
};

test('opens the local file with certificate checks on', () => {
  expect(renderPdf()).toMatchObject({
    source: { uri: 'file:///cache/Letter.pdf' },
    trustAllCerts: false,
  });
});

test.each([
  ['onLoadComplete', [3, '/cache/Letter.pdf'], 'onLoad'],
  ['onPageChanged', [2, 3], 'onPageChange'],
  ['onError', [new Error('corrupted')], 'onError'],
])('forwards the first argument of %s', (libraryProp, args, adapterProp) => {
  const listener = jest.fn();
  renderPdf({ [adapterProp]: listener })[libraryProp](...args);
  expect(listener).toHaveBeenCalledWith(args[0]);
});
