import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { FactList } from '../../components/FactList';
import { Row } from '../../components/layout';
import { Section } from '../../components/Section';
import type { ClothingItem } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';

export function ItemFacts({ item }: { item: ClothingItem }): ReactElement {
  const { formatDate, formatPrice, formatTimestamp } = useFormatters();
  return (
    <Section title="Details">
      {item.tags.length > 0 && (
        <Row $wraps>
          {item.tags.map((tag) => (
            <Badge key={tag} icon="pricetag-outline" label={tag} />
          ))}
        </Row>
      )}
      <FactList
        facts={{
          Brand: item.brand,
          Size: item.size,
          Price: item.price === null ? null : formatPrice(item.price),
          Bought: item.purchaseDate && formatDate(item.purchaseDate),
          Location: item.location,
          Added: formatTimestamp(item.createdAt),
        }}
      />
    </Section>
  );
}
