import { describe, expect, it } from 'vitest';

import { listFontPaths } from './fontFiles';
import { isolateText, Typesetter } from './Typesetter';

const typesetter = await Typesetter.create();

function listClusters(text: string) {
  return typesetter.shapeLine(text, 'regular').clusters;
}

function listVisualOrder(text: string): string[] {
  return listClusters(text).map((cluster) => cluster.text);
}

describe('Typesetter', () => {
  it('lays out Hebrew from right to left', () => {
    expect(listVisualOrder('דוד כהן')).toEqual([...'דוד כהן'].reverse());
  });

  it('keeps isolated right-to-left names in the order of their list', () => {
    expect(listVisualOrder(`${isolateText('א')},${isolateText('ב')}`)).toEqual(['א', ',', 'ב']);
  });

  it('gives an Arabic letter its initial, medial and final forms', () => {
    const forms = listClusters('سسس').map(({ glyphs }) => glyphs[0].id);
    expect(new Set(forms).size).toBe(3);
  });

  it('draws the Devanagari vowel sign i before its consonant', () => {
    const [consonant] = listClusters('क')[0].glyphs;
    expect(listClusters('कि')[0].glyphs.findIndex(({ id }) => id === consonant.id)).toBe(1);
  });

  it('does not break a line between a letter and its marks', () => {
    const lines = typesetter.wrapText('กิ่กิ่', 'regular', 0.1);
    expect(lines.map(({ clusters }) => clusters[0].text)).toEqual(['กิ่', 'กิ่']);
  });

  it('considers no Han font for an Arabic letter', () => {
    expect(listFontPaths('س', 'regular')).toEqual([
      expect.stringContaining('Inter'),
      expect.stringContaining('Arabic'),
    ]);
  });
});
