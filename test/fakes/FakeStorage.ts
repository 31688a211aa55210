import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with the failure modes of both platforms. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  /** Called before each operation on a key. The operation fails when it throws. */
  onOperation: (operation: 'get' | 'set' | 'remove' | 'list', key: string) => void = () => {};

  private readonly memory = createMemoryStorage(this.values);
  private isWriteRejected: (key: string) => boolean = () => false;
  private isReadRejected = false;

  /** Rejects writes to `keys`, or to every key when none is given. */
  rejectWrites(...keys: string[]): void {
    this.isWriteRejected = (key) => keys.length === 0 || keys.includes(key);
  }

  acceptWrites(): void {
    this.isWriteRejected = () => false;
  }

  rejectReads(): void {
    this.isReadRejected = true;
  }

  acceptReads(): void {
    this.isReadRejected = false;
  }

  async getItem(key: string): Promise<string | null> {
    this.checkRead('get', key);
    const value = await this.memory.getItem(key);
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READ_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: "${key}"`);
    }
    return value;
  }

  async getAllKeys(): Promise<readonly string[]> {
    this.checkRead('list', '');
    return this.memory.getAllKeys();
  }

  /** Stores UTF-8, so half of a surrogate pair is lost. */
  multiSet(entries: [string, string][]): Promise<void> {
    return this.applyToEach(entries, async ([key, value]) => {
      this.checkWrite('set', key);
      await this.memory.multiSet([[key, value.toWellFormed()]]);
    });
  }

  multiRemove(keys: string[]): Promise<void> {
    return this.applyToEach(keys, async (key) => {
      this.checkWrite('remove', key);
      await this.memory.multiRemove([key]);
    });
  }

  /** Continues after an error and reports it at the end, as iOS does. */
  private async applyToEach<Input>(inputs: Input[], apply: (input: Input) => Promise<void>) {
    const results = await Promise.allSettled(inputs.map(apply));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  private checkRead(operation: 'get' | 'list', key: string): void {
    this.onOperation(operation, key);
    if (this.isReadRejected) {
      throw new Error('Failed to read storage file');
    }
  }

  private checkWrite(operation: 'set' | 'remove', key: string): void {
    this.onOperation(operation, key);
    if (this.isWriteRejected(key)) {
      throw new Error(`Database or disk is full: "${key}"`);
    }
  }
}
