/** The app's bundled assets and its cache, in a real folder. */

import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { PHONE_EXPORT } from '../../../../scripts/phone-bundles';

import type { System } from './system';

class Entry {
  #uri: string;

  constructor(uri: string) {
    this.#uri = uri;
  }
  get uri() {
    return this.#uri;
  }
  get exists() {
    return existsSync(fileURLToPath(this.uri));
  }
  validatePath() {}
  delete() {
    rmSync(fileURLToPath(this.uri), { recursive: true });
  }
}

class FileSystemFile extends Entry {
  async text() {
    return readFileSync(fileURLToPath(this.uri), 'utf8');
  }
  open() {
    const bytes = readFileSync(fileURLToPath(this.uri));
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length: number) {
        const read = Uint8Array.from(bytes.subarray(this.offset, this.offset + length));
        this.offset += read.length;
        return read;
      },
      close() {},
    };
  }
  async copy(target: Entry) {
    copyFileSync(fileURLToPath(this.uri), fileURLToPath(target.uri));
  }
}

class FileSystemDirectory extends Entry {
  create() {
    mkdirSync(fileURLToPath(this.uri), { recursive: true });
  }
}

export function fileModules(cache: string, system: System) {
  return {
    ExpoAsset: {
      async downloadAsync(_source: string, hash: string, type: string) {
        system.assetRequests.push(type);
        const file = path.join(cache, `ExponentAsset-${hash}.${type}`);
        copyFileSync(path.join(PHONE_EXPORT, 'assets', hash), file);
        return pathToFileURL(file).href;
      },
    },
    FileSystem: {
      cacheDirectory: `${pathToFileURL(cache).href}/`,
      FileSystemFile,
      FileSystemDirectory,
      FileSystemUploadTask: Entry,
      FileSystemDownloadTask: Entry,
      FileSystemWatcher: Entry,
    },
  };
}
