import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION_DURATION_MS } from '@/constants/layout';
import { useAdapters } from '@/contexts/services';
import { focusedFieldStore } from '@/hooks/use-field-focus';
import { useLayout } from '@/hooks/use-layout';

import { KeyboardControls } from './keyboard-bar';
import { lastPressedStore } from './touchable';

const SLIDE_DISTANCE = 48;
const TOP_MARGIN = 16;

/**
 * The window of a bottom sheet, open while mounted. A flow of several steps swaps panels inside one
 * SheetModal, because iOS cannot present a modal while another is open or closing.
 */
export function SheetModal({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const { screenReader } = useAdapters();
  const { top, bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // withTiming skips the animation when the system asks for reduced motion.
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })), [offset]);

  useEffect(() => {
    // A field on the screen beneath would otherwise keep the keyboard, and take what is typed.
    focusedFieldStore.getState().field?.inputRef.current?.blur();
    const openerRef = lastPressedStore.getState().viewRef;
    return () => {
      if (openerRef?.current) screenReader.focusView(openerRef.current);
    };
  }, [screenReader]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { marginTop: top + TOP_MARGIN, justifyContent: isWide ? 'center' : 'flex-end' },
        ]}
      >
        <Animated.View style={[styles.sheet, slideStyle]}>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            className={clsx('shrink bg-card', isWide ? 'rounded-xl' : 'rounded-t-xl')}
            style={{ paddingBottom: isWide || isKeyboardVisible ? 0 : bottom }}
          >
            {children}
            {isKeyboardVisible && !isWide && <KeyboardControls />}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  sheet: { width: '100%', maxWidth: 560, flexShrink: 1 },
});
