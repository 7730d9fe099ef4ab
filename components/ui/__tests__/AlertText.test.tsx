import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AlertText } from '../AlertText';

it('announces each new text once', () => {
  render(<AlertText>Enter a name</AlertText>);
  screen.rerender(<AlertText>Enter a name</AlertText>);
  screen.rerender(<AlertText>Too long</AlertText>);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a name'],
    ['Too long'],
  ]);
});
