import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import type { Component } from '@/features/handwriting/types';
import type { Group, SourceStroke } from './kanjivg';

const font = create(
  readFileSync('node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
) as Font;

function isDrawable(element: string): boolean {
  return [...element].length === 1 && font.hasGlyphForCodePoint(element.codePointAt(0) ?? 0);
}

function namedGroup({ groups }: SourceStroke): Group | undefined {
  return groups.find((group) => group.element);
}

/** Each stroke belongs to the outermost named group that holds it: all seven strokes of 言 in 記, 口 included. */
export function findComponents(
  char: string,
  strokes: SourceStroke[],
): { components: Component[]; owners: (number | null)[] } {
  const keys: string[] = [];
  const components: Component[] = [];
  const owners = strokes.map((stroke) => {
    const group = namedGroup(stroke);
    if (!group?.element) return null;
    if (!keys.includes(group.key)) {
      const size = strokes.filter((other) => namedGroup(other)?.key === group.key).length;
      const outwards = stroke.groups.slice(0, stroke.groups.indexOf(group) + 1).reverse();
      keys.push(group.key);
      components.push({
        element: group.element,
        position: outwards.find(({ position }) => position)?.position ?? null,
        label: size > 1 && group.element !== char && isDrawable(group.element) ? group.element : null,
      });
    }
    return keys.indexOf(group.key);
  });
  return { components, owners };
}

/** Numbers the top-level groups. Strokes outside any group share one block. */
export function findBlocks(strokes: SourceStroke[]): number[] {
  const keys = strokes.map(({ groups }) => groups[0]?.key ?? '');
  const distinct = [...new Set(keys)];
  return keys.map((key) => distinct.indexOf(key));
}
