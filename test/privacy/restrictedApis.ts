import { readText } from '../native/projectFiles';

type Language = 'kotlin' | 'swift' | 'typescript';

export const NETWORK_APIS: Record<Language, RegExp[]> = {
  kotlin: [
    /\b(javax?|android)\.net\b|\bandroid\.webkit\b|\bokhttp3\b|\bio\.ktor\b/,
    /Socket|DownloadManager|\bopenConnection\b/,
  ],
  swift: [
    /import (Network|CFNetwork|WebKit|CloudKit|MultipeerConnectivity)\b/,
    /URLSession|URLRequest|URLConnection|URLComponents|URL\(\s*string:|[sS]ocket/,
  ],
  typescript: [
    /\bfetch(Managed)?\b/,
    /XMLHttpRequest|WebSocket|EventSource|sendBeacon|\.prefetch\(|\buri[:=]\s*['"`]http/,
  ],
};

export const LOGGING_APIS: Record<Language, RegExp[]> = {
  kotlin: [/\bLog\b|\bLogger\b|\bprint(ln|StackTrace)?\(|\bSystem\.(out|err)\b/],
  swift: [
    /import (os|OSLog)\b/,
    /\b(print|debugPrint|dump|f?puts|NSLog|os_log|Logger)\(|standard(Output|Error)/,
  ],
  typescript: [/\bconsole\b/],
};

/** APIs that persist data or pass it to another process. Only the keyboards are denied these. */
export const WRITING_APIS: Record<Exclude<Language, 'typescript'>, RegExp[]> = {
  kotlin: [
    /[oO]utputStream|[wW]riter\b|RandomAccessFile|AtomicFile|openFileOutput|\bjava\.nio\.file\b/,
    /\b(write|append)(Text|Bytes)\(|\b(mkdirs?|renameTo|createNewFile|createTempFile)\(/,
    /SharedPreferences|DataStore|SQLite|ClipboardManager|sendBroadcast|DocumentStorage/,
  ],
  swift: [
    /\.write\(|FileHandle|OutputStream|\b(fopen|fwrite)\(/,
    /\b(createFile|createDirectory|moveItem|copyItem|removeItem|replaceItem(At)?)\(/,
    /UserDefaults|AppStorage|NSUbiquitous|SecItem|UIPasteboard/,
    /import (CoreData|SwiftData|SQLite3|DocumentStorage)\b/,
  ],
};

/** APIs that App Store Connect accepts only with a reason in the target's privacy manifest. */
export const REQUIRED_REASON_APIS = [
  /systemUptime|mach_absolute_time|UserDefaults|activeInputModes/,
  /([cC]reation|[mM]odification)Date|\b[fl]?stat(v?fs)?\(|system(Free)?Size|volume\w+Capacity/,
];

const COMMENT_LINE_PATTERN = /^\s*(\/\/|\/\*|\*)/;

export function usesApi(line: string, apiPatterns: RegExp[]): boolean {
  return !COMMENT_LINE_PATTERN.test(line) && apiPatterns.some(pattern => pattern.test(line));
}

/** Returns each line that uses one of the APIs, as `path:lineNumber: line`. */
export function findApiUses(sourcePaths: string[], apiPatterns: RegExp[]): string[] {
  if (sourcePaths.length === 0) {
    throw new Error('sourcePaths must not be empty');
  }
  return sourcePaths.flatMap(sourcePath =>
    readText(sourcePath)
      .split('\n')
      .flatMap((line, index) =>
        usesApi(line, apiPatterns) ? [`${sourcePath}:${index + 1}: ${line.trim()}`] : [],
      ),
  );
}
