export const colors = {
  accent: '#3F6B2A',
  accentSurface: '#E6EEDD',
  accentTrack: '#9DB88A',
  accentOnDark: '#C5E3A8',
  onAccent: '#FFFFFF',
  find: '#8A4B22',
  track: '#1F5FBF',
  background: '#F4F2EC',
  surface: '#FFFFFF',
  text: '#24281F',
  secondaryText: '#5A6052',
  border: '#DEDBD0',
  outline: '#7C8274',
  disabledSurface: '#E7E5DD',
  warning: '#7A4A00',
  warningSurface: '#FDF1D0',
  danger: '#B02A1C',
  dangerSurface: '#FBE7E3',
  backdrop: 'rgba(36, 40, 31, 0.35)',
  pocketModeBackground: '#000000',
  pocketModeText: '#8C8C8C',
  zones: { low: '#F2D16B', elevated: '#F08A3C', high: '#D6402F', prohibited: '#5E1A45' }
};

export const fonts = { regular: 'FiraSans-Regular', medium: 'FiraSans-Medium' };

export const typography = {
  display: { fontFamily: fonts.medium, fontSize: 44, lineHeight: 50 },
  headline: { fontFamily: fonts.medium, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 }
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 8, card: 16, round: 999 };

export const sizes = { touchTarget: 48, mapButton: 56 };

export const shadows = { floating: { boxShadow: '0px 2px 6px rgba(36, 40, 31, 0.28)' } };

export const MAX_FONT_SCALE = 1.3;

/** Screens draw their own top bar, so that a language change and a sheet both reach it. */
export const navigatorOptions = {
  topBar: { visible: false },
  statusBar: { style: 'dark', drawBehind: true, backgroundColor: 'transparent' },
  navigationBar: { backgroundColor: colors.surface },
  layout: { orientation: ['portrait'], componentBackgroundColor: colors.background },
  bottomTabs: { backgroundColor: colors.surface, titleDisplayMode: 'alwaysShow', tabsAttachMode: 'onSwitchToTab' },
  bottomTab: {
    fontFamily: fonts.medium,
    fontSize: 12,
    selectedFontSize: 12,
    iconColor: colors.secondaryText,
    textColor: colors.secondaryText,
    selectedIconColor: colors.accent,
    selectedTextColor: colors.accent
  }
};
