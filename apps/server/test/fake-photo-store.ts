/** Holds files in memory. While `isAvailable` is false, every call rejects. */
export class FakePhotoStore {
  files = new Map<string, Buffer>();
  isAvailable = true;

  async writeFile(fileName: string, content: Buffer) {
    this.assertAvailable();
    this.files.set(fileName, content);
  }

  async readFile(fileName: string) {
    this.assertAvailable();
    return this.files.get(fileName);
  }

  async deleteFile(fileName: string) {
    this.assertAvailable();
    this.files.delete(fileName);
  }

  resetState() {
    this.files.clear();
    this.isAvailable = true;
  }

  private assertAvailable() {
    if (!this.isAvailable) {
      throw new Error('FakePhotoStore has isAvailable=false');
    }
  }
}
