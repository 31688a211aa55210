import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { FigureRow } from '../../components/FigureRow';
import { Card, Divider, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Insights } from '../../domain/insights/insights';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { CardHint } from './InsightCard';
import { OmittedItemsLink } from './OmittedItemsLink';
import { ValueRow } from './ValueRow';

const RING_SIZE = 108;
const RING_WIDTH = 12;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function OverviewCard({ insights }: { insights: Insights }): ReactElement {
  const { items, wornItems, unwornItems, value } = insights;
  const { formatNumber, formatPrice } = useFormatters();
  const openItemList = useOpenItemList();
  const openWornItems = (): void => openItemList('Worn', wornItems);
  const wornShare = items.length === 0 ? 0 : wornItems.length / items.length;
  return (
    <>
      <FigureRow
        figures={[
          {
            label: items.length === 1 ? 'Item' : 'Items',
            value: formatNumber(items.length),
            onPress: () => openItemList('All items', items),
          },
          value.total === null
            ? { label: 'Value', value: 'No prices' }
            : {
                label: 'Value',
                value: formatPrice(value.total),
                onPress: () => openItemList('With a price', value.pricedItems),
              },
        ]}
      />
      {value.unpricedItems.length > 0 && (
        <LinkSlot>
          <OmittedItemsLink items={value.unpricedItems} fieldName="price" />
        </LinkSlot>
      )}
      <Card>
        <Row $gap={16}>
          <ShareRing share={wornShare} onPress={openWornItems} />
          <Fill>
            <ValueRow label="Worn" value={formatNumber(wornItems.length)} onPress={openWornItems} />
            <Divider />
            <ValueRow
              label="Not worn"
              value={formatNumber(unwornItems.length)}
              onPress={() => openItemList('Not worn', unwornItems)}
            />
          </Fill>
        </Row>
        {wornItems.length === 0 && (
          <CardHint>
            Tap “Wear today” on an item or outfit to see how much of your wardrobe you use.
          </CardHint>
        )}
      </Card>
    </>
  );
}

function ShareRing({ share, onPress }: { share: number; onPress: () => void }): ReactElement {
  const { colours } = useTheme();
  const percentage = Math.round(share * 100);
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <Ring
      aria-label={`${percentage}% worn`}
      accessibilityHint="The share of your wardrobe"
      onPress={onPress}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colours.surfaceMuted} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colours.primary}
              strokeLinecap="round"
              strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {percentage}%
      </Text>
      <Text variant="caption" colour="textMuted" maxFontSizeMultiplier={1.3}>
        worn
      </Text>
    </Ring>
  );
}

const Ring = styled(Touchable)`
  width: ${RING_SIZE}px;
  height: ${RING_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const LinkSlot = styled.View`
  align-items: center;
  margin: -6px 0;
`;
