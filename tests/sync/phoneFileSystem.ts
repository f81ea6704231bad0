/**
 * Stands in for expo-file-system, with the habits that its Kotlin and Swift sources show: a `content:` file cannot
 * be made by writing to it, is not truncated, and has an address that need not hold its name.
 */
const files = new Map<string, { folder: string; name: string; text: string; modifiedAt: number }>();
let tick = 0;

function addressOf(folder: string, name: string) {
  if (folder.startsWith('file:')) return `${folder}/${encodeURI(name)}`;
  return `${folder}/document/${folder.includes('externalstorage') ? encodeURIComponent(`primary:Sync/${name}`) : ++tick}`;
}

const urisIn = (folder: string) => [...files.keys()].filter((uri) => files.get(uri).folder === folder);

export const disk = {
  folders: new Set<string>(),
  /** What the learner picks; null cancels. */
  picked: null,
  namesIn: (folder: string) => urisIn(folder).map((uri) => files.get(uri).name),
  put(folder: string, name: string, text: string) {
    const uri = addressOf(folder, name);
    files.set(uri, { folder, name, text, modifiedAt: ++tick });
    return uri;
  },
  clear() {
    files.clear();
    disk.folders.clear();
    disk.picked = null;
  },
};

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return decodeURIComponent(this.uri).split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri).text.length;
  }
  get modificationTime() {
    return files.get(this.uri).modifiedAt;
  }
  textSync = () => files.get(this.uri).text;
  text = async () => this.textSync();
  delete = () => void files.delete(this.uri);
  write(text: string) {
    if (this.uri.startsWith('file:')) return void disk.put(this.uri.replace(/\/[^/]*$/, ''), this.name, text);
    const file = files.get(this.uri);
    Object.assign(file, { text: text + file.text.slice(text.length), modifiedAt: ++tick });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!disk.picked) throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    return new Directory(disk.picked);
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  list = () => urisIn(this.uri).map((uri) => new File(uri));
  info = () => ({ files: disk.namesIn(this.uri) });
  createFile(name: string) {
    const isTaken = disk.namesIn(this.uri).includes(name);
    return new File(disk.put(this.uri, isTaken ? name.replace('.json', ' (1).json') : name, ''));
  }
}

export const Paths = { cache: new Directory('file:///cache') };
