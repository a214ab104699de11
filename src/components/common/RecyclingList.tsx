// eslint-disable-next-line no-restricted-imports
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList that tolerates late layout events. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}

/**
 * A layout event can arrive after its row was moved or removed, and FlashList's handler for the old
 * index then throws (https://github.com/Shopify/flash-list/issues/2291). This cell calls only the
 * current handler, and none once it is unmounted.
 */
function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
