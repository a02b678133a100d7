import { render, screen } from '@testing-library/react-native';
import { NativePdfViewer } from '../../../src/components/native/NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('NativePdfViewer fills its parent with the document at uri', () => {
  render(<NativePdfViewer uri="file:///quotes/1.pdf" onError={jest.fn()} />);
  expect(screen.root).toHaveProp('source', { uri: 'file:///quotes/1.pdf' });
  expect(screen.root).toHaveStyle({ flex: 1, alignSelf: 'stretch' });
});

test('NativePdfViewer reports a document that fails to load', () => {
  const onError = jest.fn();
  render(<NativePdfViewer uri="file:///quotes/1.pdf" onError={onError} />);
  screen.root.props.onError(new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
