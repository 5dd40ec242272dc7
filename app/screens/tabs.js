import findsIcon from 'assets/icons/tab-finds.png';
import mapIcon from 'assets/icons/tab-map.png';
import settingsIcon from 'assets/icons/tab-settings.png';
import tracksIcon from 'assets/icons/tab-tracks.png';
import { SCREENS } from 'config/screens';

export const TABS = [
  { screenName: SCREENS.map, stackId: 'mapStack', titleKey: 'tabs.map', icon: mapIcon },
  { screenName: SCREENS.finds, stackId: 'findsStack', titleKey: 'tabs.finds', icon: findsIcon },
  { screenName: SCREENS.tracks, stackId: 'tracksStack', titleKey: 'tabs.tracks', icon: tracksIcon },
  { screenName: SCREENS.settings, stackId: 'settingsStack', titleKey: 'tabs.settings', icon: settingsIcon }
];

export const TABS_LAYOUT_ID = 'tabs';

/** The tabs ignore presses until the router sets `selectTabOnPress`. */
export function createTabsLayout(t) {
  const children = TABS.map(({ screenName, stackId, titleKey, icon }) => ({
    stack: {
      id: stackId,
      children: [{ component: { name: screenName } }],
      options: { bottomTab: { text: t(titleKey), icon, selectTabOnPress: false } }
    }
  }));
  // By default Android's Back leaves the app from any tab. The library ignores this option in `setDefaultOptions`.
  const options = { hardwareBackButton: { bottomTabsOnPress: 'first' } };
  return { bottomTabs: { id: TABS_LAYOUT_ID, children, options } };
}
