import fc from 'fast-check';

import { createResult, createTheme, createThemes } from '../../test/factories';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { decodeDocument, encodeDocument } from './documentFormat';
import { RESULTS_FORMAT, THEMES_FORMAT } from './rowDocuments';
import { SETTINGS_FORMAT } from './settingsDocument';

const theme = createTheme();

function decodeThemes(themes) {
  return decodeDocument(THEMES_FORMAT, JSON.stringify({ version: 1, themes }));
}

function decodeSettings(settings) {
  const { value, condition } = decodeDocument(
    SETTINGS_FORMAT,
    JSON.stringify({ version: 1, settings }),
  );
  return { settings: value.settings, condition };
}

function listTruncations(text) {
  const bytes = Buffer.from(text);
  return Array.from(bytes, (_, length) => bytes.subarray(0, length).toString());
}

describe('truncation at every byte', () => {
  it.each([
    [THEMES_FORMAT.key, THEMES_FORMAT, [createTheme({ name: '{"é}\\ 🌙' }), ...createThemes(1)]],
    [RESULTS_FORMAT.key, RESULTS_FORMAT, [createResult({ id: 'a' }), createResult({ id: 'b' })]],
  ])('keeps every complete row of %s', (_key, format, rows) => {
    for (const text of listTruncations(encodeDocument(format, rows))) {
      const completeRows = rows.filter(row => text.includes(JSON.stringify(row)));

      expect(decodeDocument(format, text)).toEqual({ value: completeRows, condition: 'damaged' });
    }
  });

  it('keeps complete settings, and otherwise gives the defaults', () => {
    const settings = { ...DEFAULT_SETTINGS, layoutId: 'dvorak' };
    const document = encodeDocument(SETTINGS_FORMAT, {
      settings,
      customAppearance: { a: { b: 1 } },
    });

    for (const text of listTruncations(document)) {
      const expected = text.includes(JSON.stringify(settings)) ? settings : DEFAULT_SETTINGS;

      expect(decodeDocument(SETTINGS_FORMAT, text).value.settings).toEqual(expected);
    }
  });
});

describe('rows', () => {
  it('keeps the valid rows beside invalid ones', () => {
    const rows = [null, 7, 'text', [], { ...theme, id: 'bad', cornerRadius: '4' }, theme];

    expect(decodeThemes(rows)).toEqual({ value: [theme], condition: 'damaged' });
  });

  it("keeps a theme with an unknown font, in Minimal's font", () => {
    expect(decodeThemes([{ ...theme, fontFamily: 'Unknown-Bold' }])).toEqual({
      value: [{ ...theme, fontFamily: 'Inter-Medium' }],
      condition: 'damaged',
    });
  });

  it('keeps the rows of a document without a version, and reports it', () => {
    const text = JSON.stringify({ themes: [theme] });

    expect(decodeDocument(THEMES_FORMAT, text)).toEqual({ value: [theme], condition: 'damaged' });
  });

  it('rejects a timestamp in month 13', () => {
    expect(decodeThemes([{ ...theme, createdAt: '2027-13-05T09:00:00.000Z' }]).value).toEqual([]);
  });

  it('keeps one of two identical rows', () => {
    expect(decodeThemes([theme, theme])).toEqual({ value: [theme], condition: 'damaged' });
  });

  it('keeps both of two different rows that share an id', () => {
    const { value } = decodeThemes([
      createTheme({ id: 'a' }),
      createTheme({ id: 'a', name: 'Other' }),
    ]);

    expect(value.map(({ id, name }) => [id, name])).toEqual([
      ['a', 'Peach Fizz'],
      ['a-1', 'Other'],
    ]);
  });
});

describe('settings', () => {
  it('reads a missing field as its default', () => {
    expect(decodeSettings({ soundsEnabled: true })).toEqual({
      settings: { ...DEFAULT_SETTINGS, soundsEnabled: true },
      condition: 'intact',
    });
  });

  it('keeps the valid fields beside a wrongly typed one', () => {
    expect(decodeSettings({ soundsEnabled: 'yes', layoutId: 'azerty' })).toEqual({
      settings: { ...DEFAULT_SETTINGS, layoutId: 'azerty' },
      condition: 'damaged',
    });
  });
});

describe.each([THEMES_FORMAT, RESULTS_FORMAT, SETTINGS_FORMAT])('the $key document', format => {
  it.each(['', 'null', '[]', '7', '{}', '{"version":"1"}', `{"version":1,"${format.key}":7}`])(
    'is damaged and empty for %j',
    text => {
      expect(decodeDocument(format, text)).toEqual({
        value: format.emptyValue,
        condition: 'damaged',
      });
    },
  );

  it('decodes any JSON content to a value that is then stored intact', () => {
    fc.assert(
      fc.property(fc.jsonValue(), content => {
        const { value } = decodeDocument(
          format,
          JSON.stringify({ version: 1, [format.key]: content }),
        );

        expect(decodeDocument(format, encodeDocument(format, value)).condition).toBe('intact');
      }),
      { seed: 1 },
    );
  });
});
