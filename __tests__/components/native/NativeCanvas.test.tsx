import { render, screen } from '@testing-library/react-native';
import { NativeCanvas } from '../../../src/components/native/NativeCanvas';

jest.mock('@react-three/fiber/native', () => ({ Canvas: 'Canvas' }));

test.each([
  ['ignores touches', 'pointerEvents', 'none'],
  ['draws on demand', 'frameloop', 'demand'],
  ['has an orthographic camera', 'orthographic', true],
  ['has no tone mapping', 'flat', true],
])('NativeCanvas %s', (_description, propName, expected) => {
  render(<NativeCanvas onCreated={jest.fn()}>{null}</NativeCanvas>);
  expect(screen.root).toHaveProp(propName, expected);
});

test("NativeCanvas passes fiber's root state to onCreated", () => {
  const onCreated = jest.fn();
  render(<NativeCanvas onCreated={onCreated}>{null}</NativeCanvas>);
  screen.root.props.onCreated({ size: { width: 390, height: 500 } });
  expect(onCreated).toHaveBeenCalledWith({ size: { width: 390, height: 500 } });
});
