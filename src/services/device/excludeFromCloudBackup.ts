import { requireOptionalNativeModule } from 'expo';

/** Implemented in modules/cloud-backup. */
interface CloudBackupModule {
  excludeDocumentsDirectory: () => Promise<void>;
}

/**
 * Excludes the documents directory from iOS backups, and logs a failure instead of rejecting. The
 * module is absent in Expo Go, and on Android, where the manifest disables backups.
 */
export async function excludeFromCloudBackup(): Promise<void> {
  const cloudBackup = requireOptionalNativeModule<CloudBackupModule>('CloudBackup');
  try {
    await cloudBackup?.excludeDocumentsDirectory();
  } catch (error) {
    console.warn('Failed to set isExcludedFromBackup on the documents directory', error);
  }
}
