import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const FONT_URLS = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

async function loadFont(postScriptName: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(postScriptName, `url(${url})`).load());
}

/** Registers each font under its PostScript name before the first render, as a phone does. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('Ionicons', ioniconsUrl),
    ...Object.entries(FONT_URLS).map(([path, url]) =>
      loadFont(path.replace(/^.*\/|\.ttf$/g, ''), url),
    ),
  ]);
}
