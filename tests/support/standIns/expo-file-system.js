// The parts of expo-file-system that the app uses, on real files. Like it, these throw on a missing file.
import * as fs from 'node:fs';
import path from 'node:path';

export const Paths = {
  get document() {
    return globalThis.device.folder;
  },
  get cache() {
    return globalThis.device.folder;
  },
};

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    fs.mkdirSync(this.uri, { recursive: idempotent });
  }
}

export class File extends Entry {
  create({ overwrite }) {
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, options) {
    fs.writeFileSync(this.uri, content, options);
  }
  async move(destination) {
    fs.renameSync(this.uri, destination.uri);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
  async base64() {
    return fs.readFileSync(this.uri, 'base64');
  }
}
