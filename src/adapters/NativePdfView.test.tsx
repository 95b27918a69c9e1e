import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

afterEach(() => jest.restoreAllMocks());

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

it('opens the initial page with a prop on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<NativePdfView uri="file:///a.pdf" initialPageIndex={6} />);

  expect(screen.root).toHaveProp('page', 7);
});

it('opens the initial page with a command on iOS, where a resize repeats the prop', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const setPage = jest.fn();
  render(<NativePdfView uri="file:///a.pdf" initialPageIndex={6} />, {
    createNodeMock: () => ({ setPage }),
  });

  fireEvent(screen.root, 'loadComplete');

  expect(screen.root).not.toHaveProp('page');
  expect(setPage).toHaveBeenCalledWith(7);
});
