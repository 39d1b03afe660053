// A tab's long list: recycled rows, pull to refresh, and back to the top on a tap of its tab.
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useRef, type RefObject } from 'react';
import { RefreshControl, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useTheme } from '@/theme';
import { WhileShown } from './WhileShown';

type Layouts = Pick<FlashListRef<unknown>, 'getLayout'>;

const LayoutsContext = createContext<RefObject<Layouts | null>>({ current: null });

function Cell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const layouts = use(LayoutsContext);

  // A row's size can arrive after the list has shrunk, and FlashList then throws.
  function reportSize(event: LayoutChangeEvent) {
    if (layouts.current?.getLayout(index)) onLayout?.(event);
  }

  return <View {...view} onLayout={reportSize} />;
}

interface Props<Item> extends FlashListProps<Item> {
  refreshing: boolean;
  onRefresh: () => void;
}

export function List<Item>({ refreshing, onRefresh, ...props }: Props<Item>) {
  const { colors } = useTheme();
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  return (
    <LayoutsContext value={list}>
      <WhileShown>
        {' '}
        <FlashList
          {...props}
          ref={list}
          CellRendererComponent={Cell}
          // Otherwise an entry that arrives at the top is added out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={
            <RefreshControl
              tintColor={colors.brand}
              progressViewOffset={props.progressViewOffset}
              refreshing={refreshing}
              onRefresh={onRefresh}
            />
          }
        />
      </WhileShown>{' '}
    </LayoutsContext>
  );
}
