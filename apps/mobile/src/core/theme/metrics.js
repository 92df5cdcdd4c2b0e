export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, screen: 16 };

export const RADIUS = { sm: 8, md: 12, lg: 16, chip: 22, sheet: 24, round: 999 };

export const SIZES = { touchTarget: 44, control: 52, input: 50, header: 56 };

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  cardTitle: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.16)' },
};
