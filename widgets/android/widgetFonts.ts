/** The library finds a font by the name of its file, which prebuild copies into the Android assets. */
export const WIDGET_FONTS = {
  regular: { family: 'Inter-Regular', file: '@tamagui/font-inter/otf/Inter-Regular.otf' },
  semiBold: { family: 'Inter-SemiBold', file: '@tamagui/font-inter/otf/Inter-SemiBold.otf' },
  thin: { family: 'Inter-ExtraLight', file: '@tamagui/font-inter/otf/Inter-ExtraLight.otf' },
  serifBold: {
    family: 'NotoSerif_700Bold',
    file: '@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf',
  },
  icons: {
    family: 'FontAwesome5_Solid',
    file: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf',
  },
};
