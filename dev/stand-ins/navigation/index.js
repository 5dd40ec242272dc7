import { useSyncExternalStore } from 'react';
import { StacksView } from './stacks-view';

/** Implements the subset of react-native-navigation's `Navigation` that the app uses, with React Native primitives. */
export function createNavigationStandIn() {
  const componentsByName = new Map();
  const listeners = { change: new Set(), appear: new Set(), back: new Set() };
  let state = { stacks: [], currentTabIndex: 0, defaultOptions: {} };
  let componentCount = 0;

  const getTopScreen = () => state.stacks[state.currentTabIndex]?.screens.at(-1);

  function addListener(type, listener) {
    listeners[type].add(listener);
    return { remove: () => listeners[type].delete(listener) };
  }

  function updateState(changes) {
    const previousScreen = getTopScreen();
    state = { ...state, ...changes };
    state.stacks = state.stacks.map((stack, index) =>
      index === state.currentTabIndex ? { ...stack, isAttached: true } : stack
    );
    listeners.change.forEach(listener => listener());
    const screen = getTopScreen();
    if (screen !== previousScreen) {
      listeners.appear.forEach(listener => listener({ componentId: screen.componentId, componentName: screen.name }));
    }
  }

  function updateStack(id, getChanges) {
    const isTarget = stack => stack.id === id || stack.screens.some(screen => screen.componentId === id);
    updateState({ stacks: state.stacks.map(stack => (isTarget(stack) ? { ...stack, ...getChanges(stack) } : stack)) });
  }

  function createScreen({ component: { name, passProps, options } }) {
    componentCount += 1;
    const componentId = `Component${componentCount}`;
    const Component = componentsByName.get(name);
    return { componentId, name, options, element: <Component {...passProps} componentId={componentId} /> };
  }

  const navigation = {
    registerComponent: (name, getComponent) => componentsByName.set(name, getComponent()),
    setDefaultOptions: defaultOptions => updateState({ defaultOptions }),
    push: async (id, layout) => updateStack(id, stack => ({ screens: [...stack.screens, createScreen(layout)] })),
    pop: async id => updateStack(id, stack => ({ screens: stack.screens.slice(0, -1) })),

    async setRoot({ root }) {
      const stackLayouts = root.bottomTabs?.children.map(child => child.stack) ?? [{ id: 'root', children: [root] }];
      const stacks = stackLayouts.map(({ id, children, options }) => ({
        id,
        tab: options?.bottomTab,
        screens: children.map(createScreen)
      }));
      updateState({ stacks, currentTabIndex: 0, tabsOptions: root.bottomTabs?.options });
    },

    mergeOptions(id, { bottomTab, bottomTabs }) {
      if (bottomTab) {
        updateStack(id, stack => ({ tab: { ...stack.tab, ...bottomTab } }));
      }
      if (bottomTabs) {
        updateState({ currentTabIndex: bottomTabs.currentTabIndex });
      }
    },

    events: () => ({
      registerAppLaunchedListener: listener => Promise.resolve().then(listener),
      registerComponentDidAppearListener: listener => addListener('appear', listener)
    })
  };

  /**
   * Offers Android's back action to the `backHandler` listeners, newest first, then to the stack and the tabs. Returns
   * false when none takes it, which would move the app to the background.
   */
  function pressHardwareBack() {
    if ([...listeners.back].reverse().some(listener => listener())) {
      return true;
    }
    const { componentId, options } = getTopScreen();
    if (state.stacks[state.currentTabIndex].screens.length > 1) {
      if (options?.hardwareBackButton?.popStackOnPress !== false) {
        navigation.pop(componentId);
      }
      return true;
    }
    if (state.currentTabIndex > 0 && state.tabsOptions?.hardwareBackButton?.bottomTabsOnPress === 'first') {
      updateState({ currentTabIndex: 0 });
      return true;
    }
    return false;
  }

  const subscribe = listener => addListener('change', listener).remove;
  const navigationStore = {
    subscribe,
    getState: () => state,
    selectTab: currentTabIndex => updateState({ currentTabIndex })
  };
  const backHandler = { watchPresses: onBack => addListener('back', onBack).remove };
  return {
    navigation,
    backHandler,
    pressHardwareBack,
    rootElement: <NavigationRoot navigationStore={navigationStore} />
  };
}

function NavigationRoot({ navigationStore: { subscribe, getState, selectTab } }) {
  return <StacksView {...useSyncExternalStore(subscribe, getState)} onSelectTab={selectTab} />;
}
