import { SCREENS } from 'config/screens';
import { colors, navigatorOptions } from 'config/theme';
import { DOUBLE_TAP_INTERVAL_MS } from 'hooks/use-touch-blocker';
import { createTabsLayout, TABS, TABS_LAYOUT_ID } from 'screens/tabs';

/** The system back action does not pop the screen; it may handle the action with `useHardwareBack`. */
const MANUAL_BACK_OPTIONS = { popGesture: false, hardwareBackButton: { popStackOnPress: false } };

const OPTIONS_BY_SCREEN = {
  [SCREENS.findEditor]: MANUAL_BACK_OPTIONS,
  [SCREENS.protectionSetup]: MANUAL_BACK_OPTIONS,
  [SCREENS.recoveryCode]: MANUAL_BACK_OPTIONS,
  [SCREENS.pocketMode]: {
    ...MANUAL_BACK_OPTIONS,
    statusBar: { visible: false },
    navigationBar: { backgroundColor: colors.pocketModeBackground }
  }
};

const findTab = screenName => TABS.find(tab => tab.screenName === screenName);

/** Returns the navigation commands that containers, thunks and listeners share. */
export function createRouter(navigation, i18n) {
  const pushedScreenNames = new Set();
  let currentTab = null;
  let tabsTimeoutId = null;

  navigation.events().registerComponentDidAppearListener(({ componentName }) => {
    currentTab = findTab(componentName) ?? currentTab;
  });

  i18n.on('languageChanged', () => {
    if (currentTab) {
      TABS.forEach(tab => navigation.mergeOptions(tab.stackId, { bottomTab: { text: i18n.t(tab.titleKey) } }));
    }
  });

  /** The tab bar appears where a closing screen had its primary button, so it would take a double tap's second tap. */
  function setTabsSelectable(selectTabOnPress) {
    clearTimeout(tabsTimeoutId);
    TABS.forEach(tab => navigation.mergeOptions(tab.stackId, { bottomTab: { selectTabOnPress } }));
  }

  function scheduleTabsSelectable() {
    clearTimeout(tabsTimeoutId);
    if (currentTab && pushedScreenNames.size === 0) {
      tabsTimeoutId = setTimeout(() => setTabsSelectable(true), DOUBLE_TAP_INTERVAL_MS);
    }
  }

  function setRoot(root, tab) {
    clearTimeout(tabsTimeoutId);
    currentTab = tab;
    pushedScreenNames.clear();
    navigation.setDefaultOptions(navigatorOptions);
    return navigation.setRoot({ root });
  }

  return {
    async showTabs() {
      await setRoot(createTabsLayout(i18n.t), TABS[0]);
      scheduleTabsSelectable();
    },

    showRootScreen: (name, passProps) => setRoot({ component: { name, passProps } }, null),

    selectTab(screenName) {
      currentTab = findTab(screenName);
      navigation.mergeOptions(TABS_LAYOUT_ID, { bottomTabs: { currentTabIndex: TABS.indexOf(currentTab) } });
    },

    /**
     * Pushes a screen over the current tab. Resolves when it closes, to the value that it passed to `onClose` or to
     * null. A screen that is already open is not pushed again, so a double tap is harmless.
     */
    pushScreen(name, props) {
      if (pushedScreenNames.has(name)) {
        return Promise.resolve(null);
      }
      pushedScreenNames.add(name);
      setTabsSelectable(false);
      const options = { bottomTabs: { visible: false }, ...OPTIONS_BY_SCREEN[name] };
      return new Promise((resolve, reject) => {
        const passProps = { ...props, onResult: resolve };
        navigation.push(currentTab.stackId, { component: { name, options, passProps } }).catch(reject);
      }).finally(() => {
        pushedScreenNames.delete(name);
        scheduleTabsSelectable();
      });
    }
  };
}
