import './support/nativeModules';
import '../../src/locales/i18n';

import { expect, it, jest } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';

import { ScreenHost } from './support/ScreenHost';
import { Sheet } from '../../src/components/Sheet';
import { captureFocus } from '../../src/device/phone/captureFocus';
import { AppPartsContext } from '../../src/hooks/useAppParts';

jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));

function ThrowingContent(): never {
  throw new Error('The content failed to render');
}

function createApp(launchNumber: number, hasSheet: boolean) {
  return (
    <AppPartsContext value={{ device: { captureFocus } }}>
      <ErrorBoundary resetKeys={[launchNumber]} fallback={<Text>Crashed</Text>}>
        <ScreenHost>
          <Text>Running</Text>
          {hasSheet && (
            <Sheet title="Broken" onClose={jest.fn()}>
              <ThrowingContent />
            </Sheet>
          )}
        </ScreenHost>
      </ErrorBoundary>
    </AppPartsContext>
  );
}

it('restarts without the sheet whose content crashed the app', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const client = new QueryClient();
  render(createApp(1, false), {
    wrapper: (props) => <QueryClientProvider client={client} {...props} />,
  });
  expect(screen.getByText('Running')).toBeOnTheScreen();
  screen.rerender(createApp(1, true));
  expect(screen.getByText('Crashed')).toBeOnTheScreen();

  screen.rerender(createApp(2, false));

  expect(screen.getByText('Running')).toBeOnTheScreen();
});
