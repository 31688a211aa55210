import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listBarItemIds, type Period, type TimelineBar } from '../../domain/insights/periods';
import { sumValues } from '../../domain/numbers';
import { joinParts } from '../../domain/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { CardHint, InsightCard } from './InsightCard';
import { TimelineChart } from './TimelineChart';

interface Props {
  icon: IconName;
  title: string;
  period: Period;
  bars: TimelineBar[];
  /** Starts the title of the list that a bar opens, such as "Worn". */
  listTitle: string;
  formatValue: (value: number) => string;
  emptyHint: string;
  /** Footnotes. */
  children?: ReactNode;
}

/** A total over `period`, with its intervals as a column chart or as a list. */
export function TimelineCard(props: Props): ReactElement {
  const { icon, title, period, bars, listTitle, formatValue, emptyHint, children } = props;
  const navigation = useAppNavigation();
  const [isList, setIsList] = useState(false);
  const total = sumValues(bars.map(({ value }) => value));
  const hasValues = bars.some(({ parts }) => parts.length > 0);

  function openBars(selectedBars: TimelineBar[], intervalText?: string): void {
    navigation.navigate('ItemList', {
      title: joinParts([listTitle, intervalText]),
      itemIds: listBarItemIds(selectedBars),
    });
  }

  return (
    <InsightCard
      icon={icon}
      title={title}
      subtitle={period === 'thirtyDays' ? 'Five days to a bar' : 'By month'}
      action={
        hasValues && (
          <IconButton
            icon={isList ? 'bar-chart-outline' : 'list-outline'}
            label={`Show ${title.toLowerCase()} as a ${isList ? 'chart' : 'list'}`}
            onPress={() => setIsList(!isList)}
          />
        )
      }
    >
      {hasValues ? (
        <View>
          <Total onPress={() => openBars(bars)}>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {formatValue(total)}
            </Text>
            <Text variant="detail" colour="textMuted">
              in total
            </Text>
          </Total>
          <TimelineChart
            name={title.toLowerCase()}
            period={period}
            bars={bars}
            isList={isList}
            formatValue={formatValue}
            onOpenBar={(bar, intervalText) => openBars([bar], intervalText)}
          />
        </View>
      ) : (
        <CardHint>{emptyHint}</CardHint>
      )}
      {children}
    </InsightCard>
  );
}

const Total = styled(Touchable)`
  flex-direction: row;
  align-items: baseline;
  align-self: flex-start;
  gap: 6px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding-top: 4px;
`;
