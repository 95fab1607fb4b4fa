import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InputComponentContext, type BaseInputProps } from '@/components/forms/base_input';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

/** The library's input makes the sheet follow the keyboard, and throws in a browser. */
const SheetInput = (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as ComponentType<BaseInputProps>;

interface SheetSlots {
  header: ReactNode;
  footer: ReactNode;
}

// The library takes components for these slots. Passing their content by context keeps them mounted between renders.
const SlotContext = createContext<SheetSlots>({ header: null, footer: null });

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
      {use(SlotContext).header}
    </View>
  );
}

function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...footerProps}>{use(SlotContext).footer}</BottomSheetFooter>;
}

interface BottomSheetFrameProps extends SheetSlots {
  children: ReactNode;
  isDraggable: boolean;
  onClose: () => void;
}

export function BottomSheetFrame({
  header,
  footer,
  children,
  isDraggable,
  onClose,
}: BottomSheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = (
    <View
      style={[styles.surface, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );
  return (
    <SlotContext value={{ header, footer: measuredFooter }}>
      <InputComponentContext value={SheetInput}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={isDraggable}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.xl}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          style={[styles.surface, styles.corners]}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={{ paddingBottom: footerHeight }}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </InputComponentContext>
    </SlotContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.raised },
  corners: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { paddingTop: SPACING.sm },
  handleIndicator: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.divider,
  },
}));
