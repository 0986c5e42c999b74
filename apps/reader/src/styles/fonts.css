@import '@fontsource/courier-prime/400.css';
@import '@fontsource/courier-prime/400-italic.css';
@import '@fontsource/courier-prime/700.css';
@import '@fontsource/courier-prime/700-italic.css';
@import '@fontsource/cousine/400.css';
@import '@fontsource/cousine/700.css';
@import '@fontsource/ibm-plex-sans/400.css';
@import '@fontsource/ibm-plex-sans/600.css';
@import '@fontsource/ibm-plex-sans-arabic/400.css';
@import '@fontsource/ibm-plex-sans-arabic/600.css';
@import '@fontsource/ibm-plex-sans-devanagari/400.css';
@import '@fontsource/ibm-plex-sans-devanagari/600.css';
@import '@fontsource/jetbrains-mono/600.css';
@import '@fontsource/noto-naskh-arabic/400.css';
@import '@fontsource/noto-naskh-arabic/700.css';
@import '@fontsource/noto-sans-devanagari/400.css';
@import '@fontsource/noto-sans-devanagari/700.css';
@import '@fontsource/source-serif-4/700.css';

:root {
  --family-fallback: 'IBM Plex Sans Arabic', 'IBM Plex Sans Devanagari';
  --family-sans: 'IBM Plex Sans', var(--family-fallback), sans-serif;
  --family-sansSemibold: var(--family-sans);
  --family-serif: 'Source Serif 4', var(--family-fallback), serif;
  --family-mono: 'JetBrains Mono', var(--family-fallback), monospace;
  --family-script: 'Courier Prime', Cousine, 'Noto Naskh Arabic', 'Noto Sans Devanagari', monospace;
  --weight-sans: 400;
  --weight-sansSemibold: 600;
  --weight-serif: 700;
  --weight-mono: 600;
  --line-scale: 1;
}

:root:is(:lang(ar), :lang(hi)) {
  --line-scale: 1.15;
}

.script-text {
  font-family: var(--family-script);
  line-height: 1.35;
  font-variant-ligatures: no-common-ligatures;
}

.script-text:lang(ru) {
  font-family: Cousine, var(--family-script);
}

.script-text:lang(ar) {
  font:
    1.13em/1.65 'Noto Naskh Arabic',
    var(--family-script);
}

.script-text:lang(hi) {
  font:
    1em/1.65 'Noto Sans Devanagari',
    var(--family-script);
}

.metadata {
  color: var(--tertiaryText);
  font: var(--font-metadata);
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

/* Tracking breaks the joins of Arabic and Devanagari. */
.metadata:is(:lang(ar), :lang(hi)) {
  font: var(--font-captionStrong);
  letter-spacing: 0;
}
