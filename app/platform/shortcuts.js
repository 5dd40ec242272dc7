/** Native code holds a shortcut until it is taken, so it arrives once whether or not JavaScript was running. */
export function createShortcutsAdapter({ BaravikModule, NativeEventEmitter }) {
  return {
    /** Supports one subscriber at a time. */
    watchShortcuts(onShortcut) {
      const takeShortcut = () =>
        BaravikModule.takePendingShortcut()
          .then(shortcutId => shortcutId && onShortcut(shortcutId))
          .catch(console.error);
      const subscription = new NativeEventEmitter(BaravikModule).addListener('shortcutPending', takeShortcut);
      takeShortcut();
      return () => subscription.remove();
    }
  };
}
