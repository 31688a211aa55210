import type { AppData } from './appData';
import { addDays, toLocalNoon } from './dates';

const NEW_ITEM_THRESHOLD = 20;
const CHANGE_AGE_THRESHOLD_DAYS = 30;

export type BackupReminder = { reason: 'newItems'; itemCount: number } | { reason: 'oldChanges' };

/** Counts from the last backup, or from the last dismissal when that is later. */
export function getBackupReminder(data: AppData, today: string): BackupReminder | null {
  const { lastBackupAt, backupReminderDismissedAt } = data.settings;
  const [, startTime] = [lastBackupAt ?? '', backupReminderDismissedAt ?? ''].sort();

  const itemCount = data.items.filter((item) => item.createdAt > startTime).length;
  if (itemCount >= NEW_ITEM_THRESHOLD) {
    return { reason: 'newItems', itemCount };
  }
  const endTime = toLocalNoon(addDays(today, -CHANGE_AGE_THRESHOLD_DAYS)).toISOString();
  const isOldChange = (time: string): boolean => time > startTime && time <= endTime;
  const hasOldChange = [data.items, data.outfits, data.wears, data.trips].some((records) =>
    records.some(({ createdAt, updatedAt }) => isOldChange(createdAt) || isOldChange(updatedAt)),
  );
  return hasOldChange ? { reason: 'oldChanges' } : null;
}
