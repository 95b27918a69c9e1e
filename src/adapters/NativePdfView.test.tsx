import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it("reports the library's page number as a page index", () => {
  const onPageChange = jest.fn();
  render(<NativePdfView uri="file:///a.pdf" initialPageIndex={0} onPageChange={onPageChange} />);

  fireEvent(screen.root, 'pageChanged', 3, 12);

  expect(onPageChange).toHaveBeenCalledWith(2);
});

it('jumps with a command, because a changed prop would reload the document', () => {
  const ref = createRef();
  const setPage = jest.fn();
  render(<NativePdfView ref={ref} uri="file:///a.pdf" initialPageIndex={0} />, {
    createNodeMock: () => ({ setPage }),
  });

  ref.current.goToPage(4);

  expect(setPage).toHaveBeenCalledWith(5);
});
