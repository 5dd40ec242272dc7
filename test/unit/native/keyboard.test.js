import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { KeyboardInsetView } from 'components/common/keyboard-inset-view';
import { TextField } from 'components/common/text-field';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'padding'],
  ['android', undefined]
])('on %s avoids the keyboard with behavior %s', (os, expectedBehavior) => {
  jest.replaceProperty(Platform, 'OS', os);
  render(<KeyboardInsetView />);
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe(expectedBehavior);
});

it('leaves the scrolling of a multiline field to its screen', () => {
  render(<TextField multiline label="Notes" />);
  expect(screen.getByLabelText('Notes').props.scrollEnabled).toBe(false);
});
