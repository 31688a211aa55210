import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/layout';
import { groupItemsByCategory, sortCategories } from '../../domain/categories';
import { resolveIds } from '../../domain/collections';
import { clampValue } from '../../domain/numbers';
import type { Category, ClothingItem } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { GUTTER } from '../../theme/tokens';

interface Props {
  items: ClothingItem[];
  selectedIds: readonly string[];
  renderPage: (items: ClothingItem[], category: Category) => ReactElement;
  onSearch: () => void;
}

/** A horizontally paged list for each category, below chips that jump to a page. */
export function CategoryPager({ items, selectedIds, renderPage, onSearch }: Props): ReactElement {
  const categories = useAppData((data) => sortCategories(data.categories));
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [hasSwiped, setHasSwiped] = useState(false);
  const pagerRef = useRef<ScrollViewInstance>(null);
  const chipRowRef = useRef<ScrollViewInstance>(null);
  const chipOffsetsRef = useRef<number[]>([]);
  const pageWidth = measuredWidth || windowWidth;
  const itemsByCategory = groupItemsByCategory(items);
  const selectedByCategory = groupItemsByCategory(resolveIds(items, selectedIds));

  function selectPage(index: number): void {
    if (index !== pageIndex) {
      setPageIndex(index);
      chipRowRef.current?.scrollTo({ x: (chipOffsetsRef.current[index] ?? 0) - pageWidth / 4 });
    }
  }

  return (
    <Fill onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      <ChipBar $gap={6}>
        <Fill>
          <ChipRow ref={chipRowRef}>
            {categories.map((category, index) => (
              <View
                key={category.id}
                onLayout={({ nativeEvent }) =>
                  (chipOffsetsRef.current[index] = nativeEvent.layout.x)
                }
              >
                <Chip
                  role="radio"
                  label={category.name}
                  count={selectedByCategory.get(category.id)?.length}
                  isSelected={index === pageIndex}
                  onPress={() => {
                    selectPage(index);
                    pagerRef.current?.scrollTo({ x: index * pageWidth, animated: false });
                  }}
                />
              </View>
            ))}
          </ChipRow>
        </Fill>
        <IconButton icon="search-outline" label="Search items" onPress={onSearch} />
      </ChipBar>
      <ScrollView
        ref={pagerRef}
        testID="category-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          const position = nativeEvent.contentOffset.x / pageWidth;
          setHasSwiped(true);
          selectPage(clampValue(Math.round(position), 0, categories.length - 1));
        }}
      >
        {categories.map((category, index) => (
          // Only the visible page is mounted at first, and its neighbours once the pager has moved.
          <Page key={category.id} style={{ width: pageWidth }} aria-hidden={index !== pageIndex}>
            {Math.abs(index - pageIndex) <= Number(hasSwiped) &&
              renderPage(itemsByCategory.get(category.id) ?? [], category)}
          </Page>
        ))}
      </ScrollView>
    </Fill>
  );
}

const ChipBar = styled(Row)`
  padding: 0 ${GUTTER}px 2px 0;
`;

const Page = styled.View`
  height: 100%;
`;
