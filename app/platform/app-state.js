export function createAppStateAdapter(AppState) {
  return {
    /** Ignores 'inactive', which Face ID and permission alerts emit on iOS. */
    watchForeground(onChange) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active' || state === 'background') {
          onChange(state === 'active');
        }
      });
      return () => subscription.remove();
    }
  };
}
