import { BottomSheetScrollView, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  type ComponentType,
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useMemo,
  useRef,
} from "react";
import { ScrollView, type ScrollViewProps, TextInput, View } from "react-native";

/** Leaves room below a field for an error message that has not been laid out yet. */
const FIELD_MARGIN = 48;

type FormContextValue = {
  InputComponent: typeof TextInput;
  /** Scrolls `field` into view, and again whenever the keyboard reduces the viewport. */
  scrollToField(field: View | null): void;
};

const FormContext = createContext<FormContextValue | null>(null);

// The sheet's components have the methods and props used here, under different type names.
const SheetScrollView = BottomSheetScrollView as ComponentType<
  ScrollViewProps & { ref: Ref<ScrollView> }
>;
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

type Props = { isInSheet?: boolean; children: ReactNode };

export const FormScrollView = ({ isInSheet = false, children }: Props): ReactNode => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const context = useMemo<FormContextValue>(
    () => ({
      InputComponent: isInSheet ? SheetTextInput : TextInput,
      scrollToField: (field) => {
        lastFieldRef.current = field;
        if (!contentRef.current) return;
        field?.measureLayout(contentRef.current, (_x, fieldTop, _width, fieldHeight) => {
          const { offset, height } = viewportRef.current;
          const minOffset = fieldTop + fieldHeight + FIELD_MARGIN - height;
          const y = Math.min(Math.max(offset, minOffset), fieldTop);
          if (y !== offset) scrollViewRef.current?.scrollTo({ y });
        });
      },
    }),
    [isInSheet],
  );

  const ScrollComponent = isInSheet ? SheetScrollView : ScrollView;
  return (
    <FormContext value={context}>
      <ScrollComponent
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent: { layout } }) => {
          const hasShrunk = layout.height < viewportRef.current.height;
          viewportRef.current.height = layout.height;
          if (hasShrunk) context.scrollToField(lastFieldRef.current);
        }}
      >
        <View ref={contentRef} collapsable={false} className="gap-5 px-4 pb-4">
          {children}
        </View>
      </ScrollComponent>
    </FormContext>
  );
};

export const useFormScrollView = (): FormContextValue => {
  const context = useContext(FormContext);
  if (!context) throw new Error("useFormScrollView requires a FormScrollView ancestor");
  return context;
};
