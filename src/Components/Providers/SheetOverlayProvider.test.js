import { screen, userEvent, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Sheet } from '../Sheet';
import { SheetOverlayProvider } from './SheetOverlayProvider';

const ClosableSheet = () => {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Sheet title="Question" onClose={() => setIsOpen(false)} />;
};

const renderOverlayAndSheet = () =>
  renderWithProviders(
    <SheetOverlayProvider
      overlay={<Sheet title="Warning" onClose={() => {}} />}
    >
      <ClosableSheet />
    </SheetOverlayProvider>,
  );

test('renders the overlay inside the modal of an open sheet', () => {
  renderOverlayAndSheet();

  const [outerModal] = screen.UNSAFE_getAllByType(Modal);

  expect(
    within(outerModal)
      .getAllByRole('heading')
      .map(heading => heading.props.children),
  ).toEqual(['Question', 'Warning']);
});

test('keeps the overlay after the sheet closes', async () => {
  renderOverlayAndSheet();

  await userEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);

  expect(screen.getByRole('heading')).toHaveTextContent('Warning');
});
