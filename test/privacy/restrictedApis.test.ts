import { LOGGING_APIS, NETWORK_APIS, usesApi, WRITING_APIS } from './restrictedApis';

it.each([
  ['kotlin', 'import java.net.URL'],
  ['kotlin', 'import okhttp3.OkHttpClient'],
  ['swift', 'URLSession.shared.dataTask(with: request)'],
  ['swift', 'try Data(contentsOf: URL(string: address)!)'],
  ['typescript', 'await fetch(address);'],
  ['typescript', 'await FileSystem.fetchManaged(address, {});'],
  ['typescript', "<Image source={{ uri: 'https://example.com/a.png' }} />"],
])('detects the %s network call %s', (language, line) => {
  expect(usesApi(line, NETWORK_APIS[language])).toBe(true);
});

it.each([
  ['kotlin', 'Log.d(TAG, text)'],
  ['kotlin', 'println(text)'],
  ['kotlin', 'exception.printStackTrace()'],
  ['swift', 'print(text)'],
  ['swift', 'NSLog("%@", text)'],
  ['swift', 'import os'],
  ['typescript', 'console.warn(text);'],
])('detects the %s logging call %s', (language, line) => {
  expect(usesApi(line, LOGGING_APIS[language])).toBe(true);
});

it.each([
  ['kotlin', 'File(filesDir, name).appendText(text)'],
  ['kotlin', 'file.outputStream().use { it.write(bytes) }'],
  ['kotlin', 'file.bufferedWriter()'],
  ['kotlin', 'getSharedPreferences(name, 0).edit()'],
  ['swift', 'try data.write(to: url)'],
  ['swift', 'UserDefaults.standard.set(text, forKey: key)'],
  ['swift', 'UIPasteboard.general.string = text'],
])('detects the %s writing call %s', (language, line) => {
  expect(usesApi(line, WRITING_APIS[language])).toBe(true);
});

it('ignores a comment', () => {
  expect(usesApi('  // Never call print(text) here.', LOGGING_APIS.swift)).toBe(false);
});
