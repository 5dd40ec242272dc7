import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors } from 'config/theme';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  tabBar: {
    height: 56,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { width: 24, height: 24 }
});

function Tab({ options, isSelected, onPress }) {
  const color = isSelected ? options.selectedTextColor : options.textColor;
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      disabled={!options.selectTabOnPress}
      style={styles.tab}
      onPress={onPress}
    >
      <Image source={options.icon} tintColor={color} style={styles.icon} />
      <Text style={{ color, fontFamily: options.fontFamily, fontSize: options.fontSize }}>{options.text}</Text>
    </Pressable>
  );
}

/** Screens below the top one stay mounted, as they do on the phone. */
export function StacksView({ stacks, currentTabIndex, defaultOptions, onSelectTab }) {
  const currentStack = stacks[currentTabIndex];
  const topScreen = currentStack?.screens.at(-1);
  const screens = stacks.flatMap(stack => (stack.isAttached ? stack.screens : []));
  return (
    <View style={styles.fill}>
      {screens.map(screen => (
        <View
          key={screen.componentId}
          testID={screen === topScreen ? 'top-screen' : undefined}
          style={screen === topScreen ? styles.fill : styles.hidden}
        >
          {screen.element}
        </View>
      ))}
      {currentStack?.tab && topScreen.options?.bottomTabs?.visible !== false && (
        <View role="tablist" style={styles.tabBar}>
          {stacks.map((stack, index) => (
            <Tab
              key={stack.id}
              options={{ ...defaultOptions.bottomTab, ...stack.tab }}
              isSelected={index === currentTabIndex}
              onPress={() => onSelectTab(index)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
