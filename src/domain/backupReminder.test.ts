import { buildData, buildItem, buildWear, NOW, TODAY } from '../../test/builders';
import { updateSettings } from './appData';
import { getBackupReminder } from './backupReminder';
import { addDays, toLocalNoon } from './dates';

function getTimeDaysAgo(dayCount: number): string {
  return toLocalNoon(addDays(TODAY, -dayCount)).toISOString();
}

function buildWardrobe(itemCount: number, ageInDays: number) {
  const time = getTimeDaysAgo(ageInDays);
  const fields = { createdAt: time, updatedAt: time };
  return buildData({ items: Array.from({ length: itemCount }, () => buildItem(fields)) });
}

it('is not due for 19 items that are 29 days old', () => {
  expect(getBackupReminder(buildWardrobe(19, 29), TODAY)).toBeNull();
});

it('is due at 20 new items', () => {
  expect(getBackupReminder(buildWardrobe(20, 1), TODAY)).toEqual({
    reason: 'newItems',
    itemCount: 20,
  });
});

it('is due when a change is 30 days old', () => {
  expect(getBackupReminder(buildWardrobe(1, 30), TODAY)).toEqual({ reason: 'oldChanges' });
});

it('is not due after an old backup when nothing has changed since', () => {
  const data = updateSettings(buildWardrobe(50, 400), { lastBackupAt: getTimeDaysAgo(300) });

  expect(getBackupReminder(data, TODAY)).toBeNull();
});

it('counts a calendar entry as a change', () => {
  const data = updateSettings(buildWardrobe(1, 400), { lastBackupAt: getTimeDaysAgo(300) });
  const wears = [buildWear({ createdAt: getTimeDaysAgo(31) })];

  expect(getBackupReminder({ ...data, wears }, TODAY)).toEqual({ reason: 'oldChanges' });
});

it('counts again from a dismissal', () => {
  const data = updateSettings(buildWardrobe(50, 40), { backupReminderDismissedAt: NOW });

  expect(getBackupReminder(data, TODAY)).toBeNull();
});
