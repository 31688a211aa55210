import { useState, type ReactElement } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/headers';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { useBodyContentStyle } from '../../components/useBodyContentStyle';
import { useIsFirstRender } from '../../components/useIsFirstRender';
import { reorderCategories, sortCategories } from '../../domain/categories';
import type { Category } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { CategorySheet } from '../shared/CategorySheet';
import { CategoryRow } from './CategoryRow';

const FIRST_ROW_COUNT = 6;
/** With the default of 5 points, a quick drag of the handle is cancelled before it activates. */
const DRAG_FAIL_OFFSET = 100;

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const categories = useAppData((data) => sortCategories(data.categories));
  const { playHaptic } = useServices();
  const commit = useCommit();
  const contentStyle = useBodyContentStyle();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The sortable list is slow to mount, so the first frame shows the same rows without it.
  const isFirstRender = useIsFirstRender();
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);
  // The list keeps a dragged order itself, so a failed write remounts it with the stored order.
  const [failedWriteCount, setFailedWriteCount] = useState(0);

  async function moveCategory(fromIndex: number, toIndex: number): Promise<void> {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= categories.length) {
      return;
    }
    const orderedIds = categories.map(({ id }) => id);
    orderedIds.splice(toIndex, 0, ...orderedIds.splice(fromIndex, 1));
    if (await commit((data) => reorderCategories(data, orderedIds))) {
      playHaptic();
    } else {
      setFailedWriteCount((count) => count + 1);
    }
  }

  function renderRow(category: Category, index: number): ReactElement {
    return (
      <CategoryRow
        key={category.id}
        category={category}
        isDraggable={!isFirstRender}
        onEdit={() => setSheet({ category })}
        onMove={(step) => void moveCategory(index, index + step)}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="Categories" onBack={navigation.goBack} />}
      footer={<Button label="New category" icon="add" onPress={() => setSheet({})} />}
    >
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
        {isFirstRender ? (
          <Column>{categories.slice(0, FIRST_ROW_COUNT).map(renderRow)}</Column>
        ) : (
          <Sortable.Grid
            key={failedWriteCount}
            data={categories}
            columns={1}
            rowGap={8}
            customHandle
            overDrag="vertical"
            dragActivationDelay={0}
            dragActivationFailOffset={DRAG_FAIL_OFFSET}
            activeItemScale={1.02}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onDragEnd={({ fromIndex, toIndex }) => void moveCategory(fromIndex, toIndex)}
            renderItem={({ item, index }) => renderRow(item, index)}
          />
        )}
      </Animated.ScrollView>
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
