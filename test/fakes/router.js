/** Records navigation commands. A pushed screen stays in `openScreens` until its `close(result)` is called. */
export function createFakeRouter() {
  const router = {
    openScreens: [],
    selectedTab: null,
    showTabs: async () => {},
    selectTab(screenName) {
      router.selectedTab = screenName;
    },
    pushScreen: (name, props) =>
      new Promise(resolve => {
        function close(result = null) {
          router.openScreens = router.openScreens.filter(screen => screen.close !== close);
          resolve(result);
        }
        router.openScreens.push({ name, props, close });
      })
  };
  return router;
}
