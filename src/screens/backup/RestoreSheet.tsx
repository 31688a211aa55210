import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Fill, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { AppData } from '../../domain/appData';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import type { BackupContents } from '../../store/backupTypes';
import { describeMissingPhotos } from './messages';

const COUNTERS: Record<string, (data: AppData) => number> = {
  Items: (data) => data.items.length,
  'With a photo': (data) => data.items.filter((item) => item.photoUri !== null).length,
  Outfits: (data) => data.outfits.length,
  'Calendar entries': (data) => data.wears.length,
  Trips: (data) => data.trips.length,
  Categories: (data) => data.categories.length,
};

const MAX_TABLE_FONT_SCALE = 1.3;

interface Props {
  contents: BackupContents;
  onAnswer: (isConfirmed: boolean) => void;
}

export function RestoreSheet({ contents, onAnswer }: Props): ReactElement {
  const currentData = useAppData((data) => data);
  const { formatTimestamp } = useFormatters();
  const isReplacing = currentData.items.length + currentData.outfits.length > 0;
  const missingPhotos = describeMissingPhotos(contents.itemsMissingPhotos);
  return (
    <Sheet
      title="Restore this backup?"
      onClose={() => onAnswer(false)}
      footer={
        <Row>
          <Button label="Cancel" variant="secondary" onPress={() => onAnswer(false)} />
          <Fill>
            <Button
              label={isReplacing ? 'Replace my wardrobe' : 'Restore'}
              variant={isReplacing ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </Fill>
        </Row>
      }
    >
      <Text colour="textMuted">
        {`It was made on ${formatTimestamp(contents.createdAt)}. It replaces everything in Cedar on this device, and you can't undo that.`}
      </Text>
      {missingPhotos && <Notice icon="image-outline" colour="warning" message={missingPhotos} />}
      <RowGroup>
        <TableRow aria-hidden>
          <Fill />
          {['Now', 'Backup'].map((heading) => (
            <Cell
              key={heading}
              variant="detail"
              colour="textMuted"
              maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            >
              {heading}
            </Cell>
          ))}
        </TableRow>
        {Object.entries(COUNTERS).map(([label, getCount]) => (
          <CountRow
            key={label}
            label={label}
            currentCount={getCount(currentData)}
            backupCount={getCount(contents.data)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface CountRowProps {
  label: string;
  currentCount: number;
  backupCount: number;
}

function CountRow({ label, currentCount, backupCount }: CountRowProps): ReactElement {
  return (
    <TableRow
      accessible
      role="group"
      aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
    >
      <Fill>
        <Text maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>{label}</Text>
      </Fill>
      <Cell colour="textMuted" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
        {currentCount}
      </Cell>
      <Cell
        variant="bodyStrong"
        colour={backupCount < currentCount ? 'error' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {backupCount}
      </Cell>
    </TableRow>
  );
}

const TableRow = styled(Row)`
  padding: 9px 0;
`;

const Cell = styled(Text)`
  width: 62px;
  text-align: right;
`;
