import type { FileInfo, FileStore } from '../../src/core/dependencies/fileStore';

/** An in-memory file store whose operations consist of the same non-atomic steps as a phone's. */
export class FakeFileStore implements FileStore {
  readonly files: Map<string, string>;
  /** Each step so far, as `<operation> <path>`. */
  readonly steps: string[] = [];
  /** While true, a write leaves a truncated file and rejects. */
  isDiskFull = false;
  private shouldFailStep: (stepIndex: number) => boolean = () => false;

  constructor(files: Record<string, string> = {}) {
    this.files = new Map(Object.entries(files));
  }

  /** Lets `stepCount` more steps succeed, then fails one. */
  failAfter(stepCount: number): void {
    const failingIndex = this.steps.length + stepCount;
    this.shouldFailStep = (stepIndex) => stepIndex === failingIndex;
  }

  /** Lets `stepCount` more steps succeed and no later one, as when the process is killed. */
  interruptAfter(stepCount: number): void {
    const failingIndex = this.steps.length + stepCount;
    this.shouldFailStep = (stepIndex) => stepIndex >= failingIndex;
  }

  /** The same files without faults, as the next launch finds them. */
  clone(): FakeFileStore {
    return new FakeFileStore(Object.fromEntries(this.files));
  }

  async readText(path: string): Promise<string | null> {
    await this.beginStep('read', path);
    return this.files.get(path) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.beginStep('startWrite', path);
    this.files.set(path, text.slice(0, text.length / 2));
    if (this.isDiskFull) throw new Error(`no space left to write "${path}"`);
    await this.beginStep('finishWrite', path);
    this.files.set(path, text);
  }

  async hasFile(path: string): Promise<boolean> {
    await this.beginStep('stat', path);
    return this.files.has(path);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.deleteFile(destinationPath);
    await this.beginStep('rename', sourcePath);
    const text = this.files.get(sourcePath);
    if (text === undefined) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    this.files.delete(sourcePath);
    this.files.set(destinationPath, text);
  }

  async deleteFile(path: string): Promise<void> {
    await this.beginStep('delete', path);
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    const filePaths = [...this.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
    for (const filePath of filePaths) await this.deleteFile(filePath);
  }

  async listFiles(path: string): Promise<FileInfo[]> {
    await this.beginStep('list', path);
    return [...this.files]
      .filter(([filePath]) => filePath.startsWith(`${path}/`))
      .map(([filePath, text]) => ({
        name: filePath.slice(path.length + 1),
        byteCount: Buffer.byteLength(text),
      }))
      .filter(({ name }) => !name.includes('/'));
  }

  private beginStep(operation: string, path: string): Promise<void> {
    const stepIndex = this.steps.push(`${operation} ${path}`) - 1;
    return this.shouldFailStep(stepIndex)
      ? Promise.reject(new Error(`injected fault at step ${stepIndex}: ${operation} "${path}"`))
      : Promise.resolve();
  }
}
