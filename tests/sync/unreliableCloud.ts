import { readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Delivery {
  to: string;
  name: string;
  /** Null deletes the file. */
  bytes: Buffer | null;
}

/**
 * Carries files between folders as badly as a cloud might: late, in any order, in halves, over newer files or
 * beside them as conflict copies. `below(n)` is the seeded source of chance.
 */
export function createUnreliableCloud(below: (limit: number) => number) {
  /** For each folder, its files as the cloud last saw or left them. */
  const known = new Map<string, Map<string, Buffer>>();
  const inFlight: Delivery[] = [];
  const counts = { reordered: 0, conflictCopies: 0, halves: 0 };
  let tick = 0;

  function collect() {
    for (const [from, files] of known) {
      const present = readdirSync(from);
      for (const name of new Set([...present, ...files.keys()])) {
        const bytes = present.includes(name) ? readFileSync(join(from, name)) : null;
        if (bytes && files.get(name)?.equals(bytes)) continue;
        if (bytes) files.set(name, bytes);
        else files.delete(name);
        for (const to of known.keys()) if (to !== from) inFlight.push({ to, name, bytes });
      }
    }
  }

  function place({ to, name, bytes }: Delivery) {
    const path = join(to, name);
    if (!bytes) {
      known.get(to).delete(name);
      return rmSync(path, { force: true });
    }
    known.get(to).set(name, bytes);
    writeFileSync(path, bytes);
    // Dates that say nothing about which file is newer.
    utimesSync(path, ++tick, tick);
  }

  return {
    counts,
    collect,
    /** A new folder is sent what another holds, and it arrives as late as anything else. */
    connect(path: string) {
      collect();
      const [files = []] = known.values();
      for (const [name, bytes] of files) inFlight.push({ to: path, name, bytes });
      known.set(path, new Map());
    },
    deliverOne() {
      if (inFlight.length === 0) return;
      const nth = below(inFlight.length);
      const delivery = inFlight[nth];
      const fate = delivery.bytes ? below(8) : -1;
      if (fate === 0) {
        counts.halves++;
        return place({ ...delivery, bytes: delivery.bytes.subarray(0, below(delivery.bytes.length - 1)) });
      }
      if (inFlight.slice(0, nth).some(({ to, name }) => to === delivery.to && name === delivery.name))
        counts.reordered++;
      inFlight.splice(nth, 1);
      if (fate !== 1) return place(delivery);
      place({ ...delivery, name: delivery.name.replace('.json', ` (conflict ${++counts.conflictCopies}).json`) });
    },
    /**
     * Delivers everything whole, in any order, and then keeps a cloud's one promise: every folder ends up with the
     * same version of each file, which may well be a stale one. Returns how many files moved.
     */
    flush() {
      let moved = inFlight.length;
      while (inFlight.length > 0) place(inFlight.splice(below(inFlight.length), 1)[0]);
      const folders = [...known.values()];
      for (const name of new Set(folders.flatMap((files) => [...files.keys()]))) {
        const versions = folders.map((files) => files.get(name)).filter(Boolean);
        const bytes = versions[below(versions.length)];
        for (const [to, files] of known) {
          if (files.get(name)?.equals(bytes)) continue;
          place({ to, name, bytes });
          moved++;
        }
      }
      return moved;
    },
  };
}
