// The parts of expo-file-system that the app uses, on real files. Like it, these throw on a missing
// file, and on one outside the app's own folders.
import * as fs from 'node:fs';
import path from 'node:path';

export const Paths = {
  get document() {
    return new Directory(globalThis.device.folder);
  },
  get cache() {
    return new Directory(globalThis.device.cache);
  },
};

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    const { folder, cache } = globalThis.device;
    if (![folder, cache].some((own) => this.uri.startsWith(own + path.sep)))
      throw new Error("Missing 'WRITE' permission for accessing the file.");
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    fs.mkdirSync(this.uri, { recursive: idempotent });
  }
  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  create({ overwrite, intermediates } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, options) {
    fs.writeFileSync(this.uri, content, options);
  }
  async move(destination) {
    if (destination.exists) throw new Error('Destination already exists');
    fs.renameSync(this.uri, destination.uri);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
  async base64() {
    return fs.readFileSync(this.uri, 'base64');
  }
}
