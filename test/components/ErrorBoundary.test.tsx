import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';

it('mounts its children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
  const getText = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  render(<Content />, { wrapper: ErrorBoundary });
  getText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
