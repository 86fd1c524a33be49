/** The subset of AsyncStorage that the app uses. Each write is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

/** A flat, app-private directory. Writes are not atomic: a killed process can truncate a file. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  /** Resolves to null if the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array | null>;
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
