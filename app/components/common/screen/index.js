import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from 'components/common/icon-button';
import { KeyboardInsetView } from 'components/common/keyboard-inset-view';
import { Text } from 'components/common/text';
import styles from './styles';

/**
 * A screen's frame: top bar, content and a bottom `tray` for the primary action, clear of the keyboard and the system
 * bars. Pass `isScrollable={false}` when the content is a list or a map.
 */
export function Screen({ title, onBack, actions, tray, isScrollable = true, scrollRef, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <KeyboardInsetView style={[styles.screen, { paddingTop: insets.top }]}>
        {title && (
          <View style={styles.topBar}>
            {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
            <Text role="heading" variant="title" style={[styles.title, !onBack && styles.rootTitle]}>
              {title}
            </Text>
            {actions}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.content}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        {tray && <View style={styles.tray}>{tray}</View>}
      </KeyboardInsetView>
    </View>
  );
}
