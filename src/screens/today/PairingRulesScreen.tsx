import type { ReactElement } from 'react';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { Card, Fill, Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { resolveIds } from '../../domain/collections';
import { addPairingRule, deletePairingRule } from '../../domain/ideas/pairingRules';
import type { PairingRule } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import type { ScreenProps } from '../../navigation/routes';
import { formatPair, PairThumbnails } from './PairThumbnails';

export function PairingRulesScreen({ navigation }: ScreenProps<'PairingRules'>): ReactElement {
  const rules = useAppData((data) => data.pairingRules);
  return (
    <Screen header={<StackHeader title="Pairing rules" onBack={navigation.goBack} />}>
      {rules.length === 0 ? (
        <EmptyState
          icon="thumbs-down-outline"
          title="No pairing rules"
          message="When two pieces in an idea don't go together, tap the thumb and choose them. Cedar won't suggest them together again."
        />
      ) : (
        <CardList
          data={[...rules].reverse()}
          renderItem={({ item: rule }) => <RuleCard rule={rule} />}
          ListHeaderComponent={
            <Text colour="textMuted">Ideas and “Pack for me” never put these together.</Text>
          }
        />
      )}
    </Screen>
  );
}

function RuleCard({ rule }: { rule: PairingRule }): ReactElement {
  const items = resolveIds(
    useAppData((data) => data.items),
    rule.itemIds,
  );
  const commit = useCommit();

  function deleteRule(): void {
    void commit((data) => deletePairingRule(data, rule.id), 'They can be paired again', {
      label: 'Undo',
      onPress: () => void commit((data, context) => addPairingRule(data, rule, context)),
    });
  }

  return (
    <Card $padding={12}>
      <Row $gap={12}>
        <PairThumbnails items={items} />
        <Fill>
          <Text variant="bodyStrong">{formatPair(items)}</Text>
        </Fill>
        <IconButton
          icon="trash-outline"
          label={`Remove the rule for ${formatPair(items)}`}
          onPress={deleteRule}
        />
      </Row>
    </Card>
  );
}
