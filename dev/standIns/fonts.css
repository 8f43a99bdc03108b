/*
 * On Linux, Chromium can fall back to Noto Sans Grantha for Tamil and draw boxes. react-native-web
 * and Paper both list Helvetica in their font stacks, so that name gets a real Tamil face.
 */
@font-face {
  font-family: Helvetica;
  src: local("Noto Sans Tamil Regular");
  unicode-range: U+0B80-0BFF;
}
@font-face {
  font-family: Helvetica;
  font-weight: bold;
  src: local("Noto Sans Tamil Bold");
  unicode-range: U+0B80-0BFF;
}
