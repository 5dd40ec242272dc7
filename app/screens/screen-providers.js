import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TouchBlocker } from 'components/common/touch-blocker';
import { paperTheme } from 'config/paper-theme';
import { PlatformContext } from 'hooks/use-platform';
import { RouterContext } from 'hooks/use-router';

const EMPTY_METRICS = { insets: { top: 0, right: 0, bottom: 0, left: 0 }, frame: { x: 0, y: 0, width: 0, height: 0 } };

/** Each screen is a separate React root and needs its own providers. */
export function ScreenProviders({ platform, i18n, router, children }) {
  return (
    <PlatformContext value={platform}>
      <RouterContext value={router}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics ?? EMPTY_METRICS}>
              <TouchBlocker>
                <PaperProvider theme={paperTheme}>{children}</PaperProvider>
              </TouchBlocker>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RouterContext>
    </PlatformContext>
  );
}
