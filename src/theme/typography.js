export const fontFamily = 'Inter';

export const MAX_FONT_SCALE = 1.5;

export const typography = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '800' },
  subtitle: { fontSize: 20, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  input: { fontSize: 16, fontWeight: '400' },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
};
