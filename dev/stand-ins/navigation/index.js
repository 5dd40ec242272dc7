import { useSyncExternalStore } from 'react';
import { StacksView } from './stacks-view';

/** Implements the subset of react-native-navigation's `Navigation` that the app uses, with React Native primitives. */
export function createNavigationStandIn() {
  const componentsByName = new Map();
  const listeners = { change: new Set(), appear: new Set(), button: new Set() };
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
      updateState({ stacks, currentTabIndex: 0 });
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
      registerComponentDidAppearListener: listener => addListener('appear', listener),
      registerNavigationButtonPressedListener: listener => addListener('button', listener)
    })
  };

  /** Simulates Android's back action. */
  function pressHardwareBack() {
    const { componentId, options } = getTopScreen();
    if (options?.hardwareBackButton?.popStackOnPress === false) {
      listeners.button.forEach(listener => listener({ buttonId: 'RNN.hardwareBackButton', componentId }));
    } else if (state.stacks[state.currentTabIndex].screens.length > 1) {
      navigation.pop(componentId);
    }
  }

  const subscribe = listener => addListener('change', listener).remove;
  const navigationStore = {
    subscribe,
    getState: () => state,
    selectTab: currentTabIndex => updateState({ currentTabIndex })
  };
  return { navigation, pressHardwareBack, rootElement: <NavigationRoot navigationStore={navigationStore} /> };
}

function NavigationRoot({ navigationStore: { subscribe, getState, selectTab } }) {
  return <StacksView {...useSyncExternalStore(subscribe, getState)} onSelectTab={selectTab} />;
}
