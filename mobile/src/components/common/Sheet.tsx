// A panel that rises from the bottom, over the whole app.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/useWords';
import { keepToastsAbove } from '../../services/prompts';
import { palette, radius, space } from '../../theme';
import { AfterFirstFrame } from './AfterFirstFrame';
import { GlyphButton } from './GlyphButton';
import { raiseTapShield } from './TapShield';
import { Txt } from './Txt';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** For a form: a stray tap outside does not close it. */
  holdsTyping?: boolean;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, holdsTyping, footer, children }: SheetProps) {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useLayoutEffect(() => (visible ? raiseTapShield : undefined), [visible]);
  useLayoutEffect(() => (visible ? keepToastsAbove(Infinity) : undefined), [visible]);
  if (!visible) return null;
  // Drawn in a portal and not as a system modal, of which iOS shows one at a time and none beside the share sheet.
  return (
    <Portal>
      {/* The dimming answers the tap at once, and the sheet is built behind it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onPress={() => holdsTyping || onClose()}
      />
      <AfterFirstFrame>
        <Modal
          isVisible
          coverScreen={false}
          hasBackdrop={false}
          useNativeDriver={Platform.OS !== 'web'}
          onBackButtonPress={onClose}
          animationIn="fadeInUp"
          animationInTiming={140}
          style={[styles.modal, { paddingTop: top + 40 }]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: bottom + space.gap }]}
          >
            <NavigationContext value={navigation}>
              <NavigationRouteContext value={route}>
                <View style={styles.header}>
                  <Txt variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
                    {title}
                  </Txt>
                  <GlyphButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
                <ScrollView keyboardShouldPersistTaps="handled" focusable contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
              </NavigationRouteContext>
            </NavigationContext>
          </View>
        </Modal>
      </AfterFirstFrame>
    </Portal>
  );
}

/** `const sheet = useSheet()`, then `<Sheet {...sheet.props}>` and `onPress={sheet.open}`. */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  return { open, close, props: { visible, onClose: close } };
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.scrim },
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.tight,
    paddingTop: space.tight,
  },
  title: { flex: 1, paddingVertical: space.small },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.tight, gap: 10 },
  footer: { paddingHorizontal: space.gutter, paddingTop: 10, gap: space.small },
});
