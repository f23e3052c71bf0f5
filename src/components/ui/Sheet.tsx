import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { IsInSheetContext } from './TextField';

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Keeps one height, for content that changes while it is open, such as search results. */
  isTall?: boolean;
  /** Leaves the screen behind the sheet readable. */
  hasLightBackdrop?: boolean;
}

/** A bottom sheet that fits its content. The content renders outside the screen, so it gets data by props. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ title, onClose, isTall, hasLightBackdrop, children }: Omit<SheetProps, 'isOpen'>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;

  useEffect(() => {
    // The sheet rises above the keyboard only for its own fields, so an open keyboard would cover it.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useAndroidBackButton(onClose);

  // The modal renders above the navigator, so it would cover a screen that a link or a toast opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  // An unmounted modal slides out and then calls `onDismiss`, which must not close a sheet opened since.
  const handleDismiss = () => {
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={hasLightBackdrop ? LightBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          style={{
            gap: spacing.lg,
            paddingHorizontal: spacing.gutter,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        >
          <Row justify="space-between" style={{ marginBottom: -spacing.sm }}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              color={colors.textSecondary}
              onPress={onClose}
              style={{ marginRight: -10 }}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ opacity = 0.65, ...props }: BottomSheetBackdropProps & { opacity?: number }) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacity}
      accessibilityLabel="Dismiss"
    />
  );
}

function LightBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} opacity={0.15} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={[
        style,
        {
          bottom: -1,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
        },
      ]}
    />
  );
}

function Handle() {
  return (
    <View
      style={{
        alignSelf: 'center',
        width: 40,
        height: 5,
        marginTop: 10,
        marginBottom: 2,
        borderRadius: 3,
        backgroundColor: colors.surfaceSelected,
      }}
    />
  );
}
